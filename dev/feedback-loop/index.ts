export * from './createRoomResponse'
export * from './measureFidelity'
export * from './schedules'
export * from './simulateLoop'
