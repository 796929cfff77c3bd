# Standard fingerings, in written pitch for each instrument's default transposition.
# A brass note takes the nearest open note above it; `steps` lowers that by 0, 1, 2... semitones.
charts:
  flute:
    legend: &woodwindLegend Fingers 1, 2 and 3 are your index, middle and ring fingers.
    notes:
      C4: thumb, left 1 2 3, right 1 2 3 and the low C roller
      C#4: thumb, left 1 2 3, right 1 2 3 and the low C♯ key
      D4: thumb, left 1 2 3 and right 1 2 3
      Eb4: thumb, left 1 2 3, right 1 2 3 and the E♭ key
      E4: thumb, left 1 2 3, right 1 2 and the E♭ key
      F4: thumb, left 1 2 3, right 1 and the E♭ key
      F#4: thumb, left 1 2 3, right 3 and the E♭ key
      G4: thumb, left 1 2 3 and the E♭ key
      G#4: thumb, left 1 2 3, the G♯ key and the E♭ key
      A4: thumb, left 1 2 and the E♭ key
      Bb4: thumb, left 1, right 1 and the E♭ key
      B4: thumb, left 1 and the E♭ key
      C5: left 1 and the E♭ key, with no thumb
      C#5: only the E♭ key
      D5: thumb, left 2 3 and right 1 2 3
      Eb5: thumb, left 2 3, right 1 2 3 and the E♭ key
      D6: thumb, left 2 3 and the E♭ key
      Eb6: thumb, left 1 2 3, the G♯ key, right 1 2 3 and the E♭ key
      E6: thumb, left 1 2, right 1 2 and the E♭ key
      F6: thumb, left 1 and 3, right 1 and the E♭ key
      F#6: thumb, left 1 and 3, right 3 and the E♭ key
      G6: left 1 2 3 and the E♭ key, with no thumb
    overblows:
      - { notes: [E5, C#6], semitones: 12, suffix: ", using faster air" }
  oboe:
    legend: *woodwindLegend
    notes:
      Bb3: left 1 2 3, right 1 2 3, the low C key and the low B♭ key
      B3: left 1 2 3, right 1 2 3, the low C key and the low B key
      C4: left 1 2 3, right 1 2 3 and the low C key
      C#4: left 1 2 3, right 1 2 3 and the C♯ key
      D4: left 1 2 3 and right 1 2 3
      Eb4: left 1 2 3, right 1 2 3 and the E♭ key
      E4: left 1 2 3 and right 1 2
      F4: left 1 2 3, right 1 2 and the F key
      F#4: left 1 2 3 and right 1
      G4: left 1 2 3
      G#4: left 1 2 3 and the G♯ key
      A4: left 1 2
      Bb4: left 1 2 and right 1 (on a thumbplate oboe, left 1 2 with the thumb off)
      B4: left 1
      C5: left 1 and right 1 (on a thumbplate oboe, left 1 with the thumb off)
    overblows:
      - { notes: [C#5, Eb5], semitones: 12, suffix: ", with left 1 on the half-hole" }
      - { notes: [E5, G#5], semitones: 12, suffix: ", plus the thumb octave key" }
      - { notes: [A5, C6], semitones: 12, suffix: ", plus the side octave key" }
  clarinet:
    legend: *woodwindLegend
    notes:
      E3: thumb, left 1 2 3, right 1 2 3 and a little finger on the E/B key
      F3: thumb, left 1 2 3, right 1 2 3 and a little finger on the F/C key
      F#3: thumb, left 1 2 3, right 1 2 3 and a little finger on the F♯/C♯ key
      G3: thumb, left 1 2 3 and right 1 2 3
      G#3: thumb, left 1 2 3, right 1 2 3 and the right little finger on the A♭/E♭ key
      A3: thumb, left 1 2 3 and right 1 2
      Bb3: thumb, left 1 2 3 and right 1
      B3: thumb, left 1 2 3 and right 2
      C4: thumb and left 1 2 3
      C#4: thumb, left 1 2 3 and the left little finger on the C♯/G♯ key
      D4: thumb and left 1 2
      Eb4: thumb, left 1 2 and the lowest right side key
      E4: thumb and left 1
      F4: thumb
      F#4: left 1, with no thumb
      G4: open, with no fingers
      G#4: the G♯ key, with the side of left 1
      A4: the A key, with left 1
      Bb4: the A key and the register key, with the thumb hole open
    overblows:
      - { notes: [B4, C6], semitones: 19, suffix: ", plus the register key" }
  saxophone:
    legend: *woodwindLegend
    notes:
      Bb3: left 1 2 3, right 1 2 3, the low C key and the low B♭ key
      B3: left 1 2 3, right 1 2 3, the low C key and the low B key
      C4: left 1 2 3, right 1 2 3 and the low C key
      C#4: left 1 2 3, right 1 2 3, the low C key and the low C♯ key
      D4: left 1 2 3 and right 1 2 3
      Eb4: left 1 2 3, right 1 2 3 and the E♭ key
      E4: left 1 2 3 and right 1 2
      F4: left 1 2 3 and right 1
      F#4: left 1 2 3 and right 2
      G4: left 1 2 3
      G#4: left 1 2 3 and the G♯ key
      A4: left 1 2
      Bb4: left 1 2 and the lowest right side key (or left 1 with the bis key)
      B4: left 1
      C5: left 2
      C#5: no fingers
      D6: the octave key and the D palm key
      Eb6: the octave key, and the D and E♭ palm keys
      E6: the octave key, the D and E♭ palm keys and the top right side key
      F6: the octave key, all three palm keys and the top right side key
      F#6: the octave key, all three palm keys, the top right side key and the high F♯ key
    overblows:
      - { notes: [D5, C#6], semitones: 12, suffix: ", plus the octave key" }
  bassoon:
    legend: *woodwindLegend
    notes:
      C2: left 1 2 3, right 1 2 3, the F key, the round E key and the low D and C keys
      D2: left 1 2 3, right 1 2 3, the F key, the round E key and the low D key
      E2: left 1 2 3, right 1 2 3, the F key and the round E key
      F2: whisper key, left 1 2 3, right 1 2 3 and the F key
      F#2: whisper key, left 1 2 3, right 1 2 3 and the right thumb's F♯ key
      G2: whisper key, left 1 2 3 and right 1 2 3
      G#2: whisper key, left 1 2 3, right 1 2 3 and the A♭ key
      A2: whisper key, left 1 2 3 and right 1 2
      Bb2: whisper key, left 1 2 3, right 1 2 and the right thumb's B♭ key
      B2: whisper key, left 1 2 3 and right 1
      C3: whisper key and left 1 2 3
      C#3: whisper key, left 1 2 3 and the left thumb's C♯ key
      D3: whisper key and left 1 2
      Eb3: whisper key, and left 1 and 3
      E3: whisper key and left 1
      F3: only the whisper key
      A3: left 1 2 3 and right 1 2, flicking the high A key
      Bb3: left 1 2 3, right 1 2 and the B♭ key, flicking the high C key
      B3: left 1 2 3 and right 1, flicking the high C key
      C4: left 1 2 3, flicking the high C key
      D4: left 1 2, with no whisper key
    overblows:
      - { notes: [F#3, G#3], semitones: 12, suffix: ", with left 1 on the half-hole" }
  trumpet:
    legend: &valveLegend Valve 1 is under your index finger. Several notes share a fingering, so hear the note first.
    series:
      - openNotes: [C4, G4, C5, E5, G5, C6, E6]
        steps:
          &threeValves [
            open,
            valve 2,
            valve 1,
            valves 1 and 2,
            valves 2 and 3,
            valves 1 and 3,
            all three valves,
          ]
  horn:
    legend: *valveLegend
    series:
      - openNotes: [C3, G3, C4, E4, G4, C5, E5, G5, C6]
        steps: *threeValves
        suffix: " on the F side"
      - openNotes: [C5, F5, A5, C6]
        lowestNote: G#4
        steps: *threeValves
        suffix: " on the B♭ side"
  trombone:
    legend: First position is with the slide right in. Fine-tune each note by ear.
    notes:
      F#4: a short third position
      G4: a short second position
    series:
      - openNotes: [Bb2, F3, Bb3, D4, F4, Bb4, D5]
        steps:
          - first position
          - second position
          - third position
          - fourth position
          - fifth position
          - sixth position
          - seventh position
  euphonium:
    legend: *valveLegend
    series:
      - openNotes: [Bb2, F3, Bb3, D4, F4, Bb4, D5]
        steps: &fourValves
          - open
          - valve 2
          - valve 1
          - valves 1 and 2
          - valves 2 and 3
          - valve 4, or 1 and 3
          - valves 2 and 4, or 1, 2 and 3
  tuba:
    legend: That is for a B♭ tuba. On an E♭, C or F tuba the fingerings differ, so use a chart for yours.
    series:
      - openNotes: [Bb1, F2, Bb2, D3, F3, Bb3, D4, F4]
        steps: *fourValves
