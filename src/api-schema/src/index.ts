export * from './events'
export * from './receipts'
