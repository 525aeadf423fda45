import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { PRODUCT_IDS } from '@/services/Billing'
import { STORE_OUTCOMES } from '../../fakes/createFakeBilling'
import { MicGroup, RoutingGroup } from './AudioGroups'
import { Checkbox, Group, Select, type PanelProps } from './controls'
import { PhoneSizeSelect } from './PhoneFrame'
import { RoomGroup } from './RoomGroup'
import { SystemSurfaces } from './SystemSurfaces'

function StoreGroup({ services: { billing } }: PanelProps) {
  const state = useStore(billing.store)
  return (
    <Group title="Store">
      <Select
        label="Owned"
        value={state.ownedProductId}
        options={[null, ...PRODUCT_IDS]}
        onChange={billing.setOwnedProduct}
      />
      <Select
        label="Outcome"
        value={state.outcome}
        options={STORE_OUTCOMES}
        onChange={(outcome) => billing.store.setState({ outcome })}
      />
      <Select
        label="Bought on another install"
        value={state.restorableProductId}
        options={[null, ...PRODUCT_IDS]}
        onChange={(restorableProductId) =>
          billing.store.setState({ restorableProductId })
        }
      />
    </Group>
  )
}

function StreamingGroup({ services }: PanelProps) {
  const { store } = services.streamingLibrary
  return (
    <Group title="Streaming library (silent)">
      <Select
        label="Permission"
        value={useStore(store).permission}
        options={['undetermined', 'granted', 'denied']}
        onChange={(permission) => store.setState({ permission })}
      />
      <Checkbox label="Subscribed" store={store} field="hasSubscription" />
      <Checkbox label="Online" store={store} field="isOnline" />
    </Group>
  )
}

const MODEL_DESCRIPTIONS = {
  loading: 'loading',
  spleeter: 'Spleeter 2-stems',
  generated: 'generated test model, which does not separate real vocals',
}

function DeviceGroup({ services }: PanelProps) {
  const { deviceStore, fileControls, inferenceRuntime } = services
  const device = useStore(deviceStore)
  const [modelKind, setModelKind] =
    useState<keyof typeof MODEL_DESCRIPTIONS>('loading')
  useEffect(() => {
    void inferenceRuntime.getModelKind().then(setModelKind)
  }, [inferenceRuntime])
  const lastError = device.capturedErrors.at(-1)
  return (
    <Group title="Device">
      <PhoneSizeSelect />
      <Checkbox
        label="App in foreground"
        store={deviceStore}
        field="isForeground"
      />
      <label>
        Free MB{' '}
        <input
          type="number"
          min={0}
          max={99999}
          placeholder="real"
          onChange={({ target }) =>
            fileControls.setFreeBytes(
              target.value ? Math.round(target.valueAsNumber * 1e6) : null
            )
          }
        />
      </label>
      <span>Wake lock: {device.isWakeLockEnabled ? 'on' : 'off'}</span>
      <span>Haptics: {device.hapticCount}</span>
      <span>Crash reports: {device.isCrashReporterStarted ? 'on' : 'off'}</span>
      <span>Separation model: {MODEL_DESCRIPTIONS[modelKind]}</span>
      {lastError && (
        <span>{`Last report: ${lastError.feature} ${lastError.code}, ${String(lastError.error)}`}</span>
      )}
    </Group>
  )
}

export function DeveloperPanel(props: PanelProps) {
  return (
    <>
      <MicGroup {...props} />
      <RoutingGroup {...props} />
      <RoomGroup {...props} />
      <SystemSurfaces {...props} />
      <StoreGroup {...props} />
      <StreamingGroup {...props} />
      <DeviceGroup {...props} />
    </>
  )
}
