import { Tensor } from 'onnxruntime-web'
import { expect, it, vi } from 'vitest'
import { createOnnxSession } from './createOnnxSession'

const createApi = (create: unknown): any => ({
  Tensor,
  InferenceSession: { create },
})

it('passes arrays that span their whole buffer', async () => {
  const run = vi.fn().mockResolvedValue({})
  const create = vi.fn().mockResolvedValue({ run })
  const session = await createOnnxSession(
    createApi(create),
    Uint8Array.of(1, 2, 3).subarray(0, 2)
  )
  await session.run(
    { x: { data: Float32Array.of(4, 5, 6).subarray(1), dims: [2] } },
    ['y']
  )

  expect([...new Uint8Array(create.mock.calls[0][0].buffer)]).toEqual([1, 2])
  expect([...new Float32Array(run.mock.calls[0][0].x.data.buffer)]).toEqual([
    5, 6,
  ])
})

it('converts a string rejection to an Error', async () => {
  const create = () => Promise.reject("File doesn't exist")
  await expect(
    createOnnxSession(createApi(create), 'vocals.onnx')
  ).rejects.toEqual(new Error("File doesn't exist"))
})
