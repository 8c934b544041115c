import { createCameraGate } from './cameraGate.js'

let moves, gate

beforeEach(() => {
  jest.useFakeTimers()
  moves = []
  gate = createCameraGate(stop => moves.push(stop))
})
afterEach(() => jest.useRealTimers())

test('a fix that comes while a finger is down moves the camera only after it has lifted', () => {
  gate.touch(true)
  gate.moveTo({ center: 'a' })
  gate.moveTo({ center: 'b' })
  jest.advanceTimersByTime(5000)
  expect(moves).toEqual([])

  gate.touch(false)
  jest.runAllTimers()
  expect(moves).toEqual([{ center: 'b', durationMs: expect.any(Number) }])
})

test('a move that was waiting is dropped when the user drags the chart', () => {
  gate.touch(true)
  gate.moveTo({ center: 'a' })
  gate.gesture()
  gate.touch(false)
  jest.runAllTimers()
  expect(moves).toEqual([])
})

test('following waits for an animation to end, and then goes on without one', () => {
  gate.moveTo({ center: 'a', durationMs: 500 })
  gate.moveTo({ center: 'b', durationMs: 0 })
  expect(moves).toHaveLength(1)

  jest.advanceTimersByTime(500)
  gate.moveTo({ center: 'c', durationMs: 0 })
  expect(moves.slice(1)).toEqual([{ center: 'b', durationMs: 0 }, { center: 'c', durationMs: 0 }])
})
