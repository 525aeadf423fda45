;; Has the DSP module's ABI. It copies the mic to the output, and with a nonzero parameter 0 it
;; then writes past the end of its memory. Every measurement is the sum of the reported discontinuities.
(module
  (import "env" "abort" (func (param i32 i32 i32 i32)))
  (memory (export "memory") 1 1)
  (global $shouldTrap (mut i32) (i32.const 0))
  (global $slipFrames (mut i32) (i32.const 0))

  (func (export "initialize") (param f32))
  (func (export "getMicPointer") (result i32) (i32.const 0))
  (func (export "getMusicPointer") (param i32) (result i32) (i32.const 16384))
  (func (export "getOutputPointer") (export "getRecordingPointer") (param i32) (result i32)
    (i32.const 32768))
  (func (export "getMeasurement") (param i32) (result f32)
    (f32.convert_i32_s (global.get $slipFrames)))
  (func (export "reportMicDiscontinuity") (param $frameCount i32)
    (global.set $slipFrames (i32.add (global.get $slipFrames) (local.get $frameCount))))

  (func (export "setParameter") (param $id i32) (param $value f32)
    (if (i32.eqz (local.get $id))
      (then (global.set $shouldTrap (f32.ne (local.get $value) (f32.const 0))))))

  (func (export "processBlock") (param $frameCount i32)
    (memory.copy (i32.const 32768) (i32.const 0) (i32.mul (local.get $frameCount) (i32.const 4)))
    (if (global.get $shouldTrap)
      (then (f32.store (i32.const 65534) (f32.const 0))))))
