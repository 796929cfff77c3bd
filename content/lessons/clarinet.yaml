# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: clarinet-reed-mouthpiece-and-first-sound
    instrument: clarinet
    title: "Reed, mouthpiece and first sound"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: clarinet/reed-mouthpiece-and-first-sound.mp4
    thumbPath: clarinet/reed-mouthpiece-and-first-sound.jpg
    description: "The reed makes the sound, and its thin tip chips at a touch. Wet it, slide it under the loosened ligature with its flat side against the mouthpiece, and line up the tips. Cushion your lower teeth with a little lip, rest your top teeth on the mouthpiece and close your lips around it."
    practiceSteps:
      - "Join the mouthpiece to the barrel, then fit the damp reed and tighten the ligature just enough to hold it."
      - "Take in about a centimetre of mouthpiece and blow a fast stream of air."
      - "Hold five steady sounds, taking a little less mouthpiece if you get a squeak."
  - id: clarinet-assembly-and-your-first-three-notes
    instrument: clarinet
    title: "Assembly and your first three notes"
    level: beginner
    category: technique
    order: 2
    videoPath: clarinet/assembly-and-your-first-three-notes.mp4
    thumbPath: clarinet/assembly-and-your-first-three-notes.jpg
    description: "Twist the joints together gently, holding down the upper joint's rings so that the bridge key lifts clear. With your right thumb under the thumb rest and your left hand on top, cover the back hole and the first front hole for E, called E4 here. Add your middle finger for D and your ring finger for C."
    practiceSteps:
      - "Grease any dry corks and assemble the clarinet over its case, lining up the bridge key."
      - "Hold E with the bell pointing towards your knees and your head level."
      - "Step down to D and C, covering the holes with the soft pads of your fingers."
    exercise:
      kind: longTone
      note: "E4"
      durationSec: 4
      dynamic: mf
  - id: clarinet-au-clair-de-la-lune-on-three-notes
    instrument: clarinet
    title: "Au clair de la lune on three notes"
    level: beginner
    category: repertoire
    order: 3
    videoPath: clarinet/au-clair-de-la-lune-on-three-notes.mp4
    thumbPath: clarinet/au-clair-de-la-lune-on-three-notes.jpg
    description: "The first part of this French song goes C, C, C, D, E, D, then C, E, D, D, C. Lifting a finger raises the pitch because it shortens the vibrating column of air. Going from C to E means two fingers must rise as one."
    practiceSteps:
      - "Rest the mouthpiece on your chin and finger the tune as you hum it."
      - "Move between C and E in one breath until no D sounds in between."
      - 'Play the line twice, whispering "tee" to start each note.'
  - id: clarinet-flat-chin-and-fast-air
    instrument: clarinet
    title: "Flat chin and fast air"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: clarinet/flat-chin-and-fast-air.mp4
    thumbPath: clarinet/flat-chin-and-fast-air.jpg
    description: 'A clear clarinet sound needs a firm, flat chin and lip corners drawn in towards the mouthpiece. Blow cool, fast air with your tongue high, as in "ee". Try it on two new notes: F, with only the left thumb hole covered, and open G, with no holes covered.'
    practiceSteps:
      - "Look in a mirror and point your chin downwards, as if sipping a thick milkshake."
      - "Play E, F and G, steadying the clarinet between your right thumb and top teeth."
      - "Hold G for six seconds with no air in your cheeks."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 6
      dynamic: mf
  - id: clarinet-tip-of-the-tongue-tip-of-the-reed
    instrument: clarinet
    title: "Tip of the tongue, tip of the reed"
    level: beginner
    category: technique
    order: 5
    videoPath: clarinet/tip-of-the-tongue-tip-of-the-reed.mp4
    thumbPath: clarinet/tip-of-the-tongue-tip-of-the-reed.jpg
    description: "A light touch of the tongue stops the reed, and taking it away lets the note begin. Use the spot just behind your tongue's tip, and touch just below the tip of the reed. Keep blowing throughout, like a tap left running."
    practiceSteps:
      - 'Hold an E and interrupt it with the gentlest "dee" you can manage.'
      - "Tongue four quarter notes on every note from C up to G."
      - "Repeat in a mirror, checking that your chin and throat stay still."
  - id: clarinet-lightly-row-from-g-down-to-c
    instrument: clarinet
    title: "Lightly Row from G down to C"
    level: beginner
    category: repertoire
    order: 6
    videoPath: clarinet/lightly-row-from-g-down-to-c.mp4
    thumbPath: clarinet/lightly-row-from-g-down-to-c.jpg
    description: "This German folk tune opens G, E, E, then F, D, D, before walking up from C to G. Its skips ask your thumb and fingers to move at the same moment. When a finger is off its hole, let it hover close by so it has only a short way back."
    practiceSteps:
      - "Practise G to E and F to D as silent pairs."
      - "Play the first four bars, holding each half note for two whole beats."
      - "Play the whole song, breathing through the corners of your mouth every four bars."
  - id: clarinet-looking-after-reeds-and-pads
    instrument: clarinet
    title: "Looking after reeds and pads"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: clarinet/looking-after-reeds-and-pads.mp4
    thumbPath: clarinet/looking-after-reeds-and-pads.jpg
    description: "Moisture left in a clarinet spoils its pads, and a reed left on the mouthpiece warps. Keep three or four reeds in a flat holder and use them in turn. A strength of 2 or 2½ suits most beginners, and a chipped reed should be replaced."
    practiceSteps:
      - "After playing, take off the reed, wipe it towards the tip and put it in its holder."
      - "Remove the mouthpiece and draw an unfolded swab through from the bell, stopping to ask for help if it catches."
      - "Dry the joint sockets and number your reeds so that you play a different one tomorrow."
  - id: clarinet-right-hand-down-to-low-g
    instrument: clarinet
    title: "Right hand down to low G"
    level: beginner
    category: technique
    order: 8
    videoPath: clarinet/right-hand-down-to-low-g.mp4
    thumbPath: clarinet/right-hand-down-to-low-g.jpg
    description: "With the left hand on C, add your right middle finger for B, or your right first finger for B♭. First and middle fingers together give A, and all three give low G. These holes are wider, so a squeak here usually means a finger is leaking."
    practiceSteps:
      - "Walk down C, B♭, A, G, moving on only when each note sounds full."
      - "Look for a complete ring mark on each finger pad, without squeezing."
      - "Play C, B, A, then hold low G."
    exercise:
      kind: longTone
      note: "G3"
      durationSec: 6
      dynamic: mf
  - id: clarinet-frere-jacques-and-its-low-bells
    instrument: clarinet
    title: "Frère Jacques and its low bells"
    level: beginner
    category: repertoire
    order: 9
    videoPath: clarinet/frere-jacques-and-its-low-bells.mp4
    thumbPath: clarinet/frere-jacques-and-its-low-bells.jpg
    description: "The clarinet's rich bottom register is called the chalumeau. Frère Jacques in C begins C, D, E, C and visits it for the closing bells: C, low G, C. The quick part is in eighth notes, two to a beat, and reaches one new note, A, played by opening the teardrop key at the top with the side of your left first finger."
    practiceSteps:
      - "Practise C, low G, C, landing three right fingers together."
      - "Clap the eighth notes, then play G, A, G, F, E, C slowly."
      - "Play it as a round with a friend or a recording of yourself."
  - id: clarinet-low-f-and-the-f-major-scale
    instrument: clarinet
    title: "Low F and the F major scale"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: clarinet/low-f-and-the-f-major-scale.mp4
    thumbPath: clarinet/low-f-and-the-f-major-scale.jpg
    description: "For low F, finger low G and add your right little finger on the F key, which your fingering chart shows among the four keys under that finger. Reaching for it can drag your ring finger off its hole, so keep the hand rounded. You now have every note of F major, which has one flat, B♭."
    practiceSteps:
      - "Rock between G and F, feeling the ring finger stay in place."
      - "Play F, G, A, B♭, C, breathe, then add D, E, F."
      - "Play the scale up and down without breaking the beat."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: clarinet-rolling-to-throat-a-and-b-flat
    instrument: clarinet
    title: "Rolling to throat A and B♭"
    level: beginner
    category: technique
    order: 11
    videoPath: clarinet/rolling-to-throat-a-and-b-flat.mp4
    thumbPath: clarinet/rolling-to-throat-a-and-b-flat.jpg
    description: "The teardrop key above the first hole gives A, and adding the register key with your thumb hole open gives B♭. These are called throat notes. Roll the side of your left first finger onto the A key, because hopping to it lets a stray G slip out."
    practiceSteps:
      - "Rock from G to A, touching only the lowest end of the key."
      - "Move from E to A and back in one breath until nothing sounds between them."
      - "Add the register key to A with the edge of your thumb and hold B♭."
    exercise:
      kind: longTone
      note: "A4"
      durationSec: 6
      dynamic: mf
  - id: clarinet-kumbaya-in-smooth-phrases
    instrument: clarinet
    title: "Kumbaya in smooth phrases"
    level: beginner
    category: repertoire
    order: 12
    videoPath: clarinet/kumbaya-in-smooth-phrases.mp4
    thumbPath: clarinet/kumbaya-in-smooth-phrases.jpg
    description: "In C major, Kumbaya starts C, E, G, G, G, A, A, G. It sounds best slurred, which means tonguing the first note under a curved line and changing the rest with fingers alone. Keep the air moving through G and A so they sound as warm as the covered notes."
    practiceSteps:
      - "Slur C, E, G in a single breath, moving your fingers together."
      - "Play the first line, tonguing only the repeated notes."
      - "Play the whole song, letting each long note last until you breathe."
  - id: clarinet-g-major-and-the-note-f-sharp
    instrument: clarinet
    title: "G major and the note F♯"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: clarinet/g-major-and-the-note-f-sharp.mp4
    thumbPath: clarinet/g-major-and-the-note-f-sharp.jpg
    description: "A sharp in the key signature of G major turns every F into F♯. Play F♯4 with your left first finger alone, leaving the thumb hole open. The scale also needs B natural, so your right middle finger takes over from the first finger you used in F major."
    practiceSteps:
      - "Go between E and F♯ by moving only your thumb."
      - "Say the names from low G to open G while fingering them."
      - "Play the scale tongued on the way up and slurred on the way down."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: clarinet-little-fingers-and-low-e
    instrument: clarinet
    title: "Little fingers and low E"
    level: beginner
    category: technique
    order: 14
    videoPath: clarinet/little-fingers-and-low-e.mp4
    thumbPath: clarinet/little-fingers-and-low-e.jpg
    description: "Your lowest note is E3. Finger low F, then add the long E key with your left little finger, using a fingering chart to find it. Every hole has to seal for this note to speak, which makes it a good test of your whole hand position."
    practiceSteps:
      - "Slur down from C to low F, then add the E key without shifting your left ring finger."
      - "Alternate F and E eight times, leaving the right little finger down."
      - "Hold low G, then drop straight to E with both little fingers together."
  - id: clarinet-aura-lea-and-longer-breaths
    instrument: clarinet
    title: "Aura Lea and longer breaths"
    level: beginner
    category: repertoire
    order: 15
    videoPath: clarinet/aura-lea-and-longer-breaths.mp4
    thumbPath: clarinet/aura-lea-and-longer-breaths.jpg
    description: "George Poulton's song of 1861 moves in calm, even quarter notes. In F major it begins C, F, E, F, G, D, G, all in the left hand. Try to carry four bars in one breath, as the clarinet's resistance lets air last longer than you might think."
    practiceSteps:
      - "Practise C to F, lifting three fingers while the thumb stays put."
      - "Play two bars to a breath, then join them into four."
      - "Grow a little towards the middle of each phrase and relax at its end."
  - id: clarinet-the-register-key-and-the-clarion
    instrument: clarinet
    title: "The register key and the clarion"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: clarinet/the-register-key-and-the-clarion.mp4
    thumbPath: clarinet/the-register-key-and-the-clarion.jpg
    description: "Opening the register key makes a low note jump up a twelfth, which is an octave and a fifth, into the clarion register. Low A becomes E5, low G becomes D5 and low F becomes C5. Your thumb must keep its hole covered as it nudges the key, and your lips should not change at all."
    practiceSteps:
      - "Hold a strong low A and tip your thumb onto the register key."
      - "Do the same from low G, low F and low E, which gives B4."
      - "Start C5 directly, with the same fast air you used for low F."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 6
      dynamic: mf
  - id: clarinet-crossing-the-break
    instrument: clarinet
    title: "Crossing the break"
    level: beginner
    category: technique
    order: 17
    videoPath: clarinet/crossing-the-break.mp4
    thumbPath: clarinet/crossing-the-break.jpg
    description: "The step from throat A to B4 is called the break, because you go from almost no fingers to all of them. The trick is that your right hand can stay down while you play G, A or B♭. Then only the left hand has to move."
    practiceSteps:
      - "Slur downwards from B4 to A, leaving your right fingers in place."
      - "Slur back up, blowing through the change without biting."
      - "Play C major from C4, putting the right hand down when you reach G."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 56
      noteValue: quarter
  - id: clarinet-the-first-nowell-over-the-break
    instrument: clarinet
    title: "The First Nowell over the break"
    level: beginner
    category: repertoire
    order: 18
    videoPath: clarinet/the-first-nowell-over-the-break.mp4
    thumbPath: clarinet/the-first-nowell-over-the-break.jpg
    description: "In C major this carol begins E, D, C and then climbs by step to C5. It crosses the break again and again at a gentle speed, with three beats in a bar. Planning when your right hand goes down makes each crossing feel like any other step."
    practiceSteps:
      - "Pencil a bracket over each group of notes from G upwards."
      - "Play G, A, B, C, B, A, G with the right hand down throughout."
      - "Play the verse, listening for B and C to arrive without a bump."
  - id: clarinet-tuning-at-the-barrel
    instrument: clarinet
    title: "Tuning at the barrel"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: clarinet/tuning-at-the-barrel.mp4
    thumbPath: clarinet/tuning-at-the-barrel.jpg
    description: "The clarinet rises in pitch as it warms, and pulling the barrel out a little brings it down. Written C sounds as concert B♭, the usual band tuning note. If you are flat with everything pushed in, the cause is often a slack chin, slow air or a worn-out reed."
    practiceSteps:
      - "Warm up, then check open G and pull the barrel a millimetre if it is sharp."
      - "Check C5 and, if it alone is still sharp, ease the middle joint out very slightly."
      - "Hold C5 again with your eyes shut, then see whether the pitch stayed put."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 8
      dynamic: mf
  - id: clarinet-e-flat-on-the-side-key
    instrument: clarinet
    title: "E♭ on the side key"
    level: beginner
    category: technique
    order: 20
    videoPath: clarinet/e-flat-on-the-side-key.mp4
    thumbPath: clarinet/e-flat-on-the-side-key.jpg
    description: "For E♭4, finger D and press the lowest of the four side keys with the edge of your right first finger. A small turn of the finger is enough, so the hand need not leave its place. E♭ and B♭ are the two flats of B♭ major."
    practiceSteps:
      - "Alternate D and E♭, keeping your right thumb still under its rest."
      - "Slur E♭ to F, releasing the side key together with your left fingers."
      - "Play B♭ major from low B♭ to throat B♭ and back."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: clarinet-brahmss-lullaby-played-softly
    instrument: clarinet
    title: "Brahms's Lullaby, played softly"
    level: beginner
    category: repertoire
    order: 21
    videoPath: clarinet/brahmss-lullaby-played-softly.mp4
    thumbPath: clarinet/brahmss-lullaby-played-softly.jpg
    description: "Brahms's cradle song, in C major, begins E, E, G and later leaps an octave from C4 to C5. Soft playing needs a smaller stream of air that is still fast. If you pinch the reed to get quieter, the upper notes will not speak."
    practiceSteps:
      - "Play the opening at a medium volume, then softly with the same chin."
      - "Practise C4 to C5, landing the right hand and register key together."
      - "Play the whole lullaby, fading the last note into silence."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 8
      dynamic: p
  - id: clarinet-voicing-with-a-high-tongue
    instrument: clarinet
    title: "Voicing with a high tongue"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: clarinet/voicing-with-a-high-tongue.mp4
    thumbPath: clarinet/voicing-with-a-high-tongue.jpg
    description: 'Voicing is the shape inside your mouth, and on the clarinet it stays close to "ee" in every register. A dropped tongue makes the clarion flat and unfocused. The mouthpiece and barrel alone should sound near concert F♯, which gives you a quick daily check.'
    practiceSteps:
      - 'Play the mouthpiece and barrel, changing from "ah" to "ee" and hearing the pitch rise.'
      - "Slur low B♭ up to F5 and C4 up to G5 with the register key."
      - "Hold G5 with the sides of your tongue near your upper back teeth."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 10
      dynamic: mf
  - id: clarinet-left-and-right-little-finger-keys
    instrument: clarinet
    title: "Left and right little-finger keys"
    level: intermediate
    category: technique
    order: 2
    videoPath: clarinet/left-and-right-little-finger-keys.mp4
    thumbPath: clarinet/left-and-right-little-finger-keys.jpg
    description: "B4, C5 and C♯5 can each be played with either little finger, but on a standard clarinet E♭5 has a key only on the right. Alternate hands so that one finger never slides between keys. Look ahead: a C next to an E♭ must be taken on the left."
    practiceSteps:
      - "Find both fingerings for B4, C5 and C♯5 on a chart and match their sound."
      - "Slur left C to E♭, then left B to right C♯ to D."
      - "Play E♭ major with left C, taking A♭4 on the key beside the throat A key."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: clarinet-greensleeves-in-a-minor
    instrument: clarinet
    title: "Greensleeves in A minor"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: clarinet/greensleeves-in-a-minor.mp4
    thumbPath: clarinet/greensleeves-in-a-minor.jpg
    description: "Greensleeves lilts in six-eight, with two main beats that each divide into three. Starting on A3, it stays in the dark chalumeau until the refrain lifts to open G. Its cadences need G♯3, which is low G plus the right little-finger key that also gives E♭5."
    practiceSteps:
      - "Speak the long-short rhythm while tapping two beats to a bar."
      - "Work out the little fingers for each cadence, using the left F♯ key next to low G♯."
      - "Play it from the low A, then try it an octave higher across the break."
    exercise:
      kind: scale
      key: "A"
      mode: harmonicMinor
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: clarinet-resonance-for-the-throat-notes
    instrument: clarinet
    title: "Resonance for the throat notes"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: clarinet/resonance-for-the-throat-notes.mp4
    thumbPath: clarinet/resonance-for-the-throat-notes.jpg
    description: "G4 to B♭4 use so little of the tube that they tend to sound thin and sharp. Covering some lower holes darkens them and brings the pitch down. The best combination differs between clarinets, so choose by ear and tuner."
    practiceSteps:
      - "Play A4 plain, then with your three right-hand fingers down."
      - "For B♭, try adding both ring fingers and the right F key."
      - "Write down your best fingering and match its tone to the C5 above."
    exercise:
      kind: longTone
      note: "Bb4"
      durationSec: 12
      dynamic: mf
  - id: clarinet-the-upper-clarion-to-high-c
    instrument: clarinet
    title: "The upper clarion to high C"
    level: intermediate
    category: technique
    order: 5
    videoPath: clarinet/the-upper-clarion-to-high-c.mp4
    thumbPath: clarinet/the-upper-clarion-to-high-c.jpg
    description: "With the register key open, the fingerings of D4, E4 and F4 give A5, B5 and C6. A low grunt under these notes, called an undertone, means the air is too slow or the tongue too low. Biting only makes them thin and sharp."
    practiceSteps:
      - "Slur D4 to A5, E4 to B5 and F4 to C6."
      - "Tongue each upper note four times, listening for a start with no undertone."
      - "Play two octaves of C major, keeping the clarinet steady as the fingers come off."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 2
      tempo: 72
      noteValue: quarter
  - id: clarinet-the-londonderry-air
    instrument: clarinet
    title: "The Londonderry Air"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: clarinet/the-londonderry-air.mp4
    thumbPath: clarinet/the-londonderry-air.jpg
    description: "This Irish melody, begun on B3 in C major, climbs from the chalumeau through the throat notes into the clarion. Each phrase starts with a three-note pickup that should lead forward. The high point, E5, comes only once, near the end, so save your richest sound for it."
    practiceSteps:
      - "Play each pickup with the long note it leads to, growing slightly."
      - "Add resonance fingers to every sustained throat note."
      - "Play the whole air, increasing the air before the climb to the peak."
  - id: clarinet-choosing-and-breaking-in-reeds
    instrument: clarinet
    title: "Choosing and breaking in reeds"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: clarinet/choosing-and-breaking-in-reeds.mp4
    thumbPath: clarinet/choosing-and-breaking-in-reeds.jpg
    description: "A reed that is too soft sounds buzzy and flat up high, while one that is too hard sounds airy and tires you. New cane changes as it absorbs water, so play it for only a few minutes a day at first. Moving a reed a hair higher on the mouthpiece makes it feel harder, and lower makes it softer."
    practiceSteps:
      - "Test three reeds on low E, open G and C6, giving each a mark out of five."
      - "Shift the best one slightly up and then down, and keep the better position."
      - "Check that it can sustain a quiet E5 without hiss."
    exercise:
      kind: longTone
      note: "E5"
      durationSec: 10
      dynamic: p
  - id: clarinet-chromatic-fingerings-that-flow
    instrument: clarinet
    title: "Chromatic fingerings that flow"
    level: intermediate
    category: technique
    order: 8
    videoPath: clarinet/chromatic-fingerings-that-flow.mp4
    thumbPath: clarinet/chromatic-fingerings-that-flow.jpg
    description: "Swapping one finger for another in a fast run leaves a blip, so the clarinet has special chromatic fingerings. From low B♭ or F5, add the sliver key with your right ring finger to rise a semitone. From F4, add the two lowest side keys for F♯."
    practiceSteps:
      - "Loop A3, B♭, B, C with the sliver key, then E4, F, F♯, G with the side keys."
      - "Use a chart to find C♯4 and G♯5, which share a left little-finger key."
      - "Slur two chromatic octaves with these fingerings."
    exercise:
      kind: scale
      key: "G"
      mode: chromatic
      octaves: 2
      tempo: 60
      noteValue: eighth
  - id: clarinet-mozarts-concerto-the-adagio
    instrument: clarinet
    title: "Mozart's concerto: the Adagio"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: clarinet/mozarts-concerto-the-adagio.mp4
    thumbPath: clarinet/mozarts-concerto-the-adagio.jpg
    description: "Mozart wrote his Clarinet Concerto in 1791 for Anton Stadler. The slow movement is for clarinet in A, but alone you can play the same written notes, beginning C5, F5, A5, on your B♭ instrument. Close the keys gently, because a slapped finger breaks the line."
    practiceSteps:
      - "Slur C5 to F5 until the little finger and two right fingers lift as one."
      - "Play the first four bars while counting eighth notes in your head."
      - "Shape the next four as an answer to them, keeping the rests in time."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 60
      noteValue: quarter
  - id: clarinet-dynamics-without-pitch-drift
    instrument: clarinet
    title: "Dynamics without pitch drift"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: clarinet/dynamics-without-pitch-drift.mp4
    thumbPath: clarinet/dynamics-without-pitch-drift.jpg
    description: "The clarinet tends to go flat when loud and sharp when soft, the opposite of the flute. In forte, keep the corners firm and the tongue high. In piano, ease the jaw and let the lips, rather than the teeth, support the reed."
    practiceSteps:
      - "Play C4 loudly and softly with a tuner, and note how far it moves."
      - "Swell and fade over twelve counts while holding the pitch steady."
      - "Sustain a quiet C4 without letting it creep upwards."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 14
      dynamic: p
  - id: clarinet-stopped-staccato
    instrument: clarinet
    title: "Stopped staccato"
    level: intermediate
    category: technique
    order: 11
    videoPath: clarinet/stopped-staccato.mp4
    thumbPath: clarinet/stopped-staccato.jpg
    description: "For a neat staccato, the tongue returns to the reed to end the note while the air pressure stays on behind it. Your fingers then move to the next note during the silence. Practising this in slow motion is what makes it clean at speed."
    practiceSteps:
      - "Play E4, stop the reed with your tongue, keep blowing and release again."
      - "Play five notes in the order sound, stop, move fingers, sound."
      - "Shorten the silences until you can play G major in light eighth notes."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: eighth
  - id: clarinet-schuberts-unfinished-melody
    instrument: clarinet
    title: "Schubert's Unfinished melody"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: clarinet/schuberts-unfinished-melody.mp4
    thumbPath: clarinet/schuberts-unfinished-melody.jpg
    description: "In Schubert's Unfinished Symphony, clarinet and oboe play the first theme in unison over restless strings. Written in D minor, as it is for clarinet in A, it begins with a long A5 falling to D5. The aim is one blended colour, so keep the tone quiet, centred and straight."
    practiceSteps:
      - "Start A5 softly five times with no undertone."
      - "Slur A5 down to D5, landing all the fingers together."
      - "Play the theme, giving the long notes direction without letting them go sharp."
    exercise:
      kind: scale
      key: "D"
      mode: harmonicMinor
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: clarinet-scales-in-sharp-keys
    instrument: clarinet
    title: "Scales in sharp keys"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: clarinet/scales-in-sharp-keys.mp4
    thumbPath: clarinet/scales-in-sharp-keys.jpg
    description: "When a band or orchestra plays in concert D, you are in E major with four sharps. Here the little fingers need a fixed route: B4 on the right, C♯5 on the left and D♯5 on the right. Work backwards from the note that has only one key, and the rest follows."
    practiceSteps:
      - 'Slur B4, C♯5, D♯5, E5 saying "right, left, right" in your head.'
      - "Begin the scale with right low E, left F♯ and right G♯, the same route lower down."
      - "Play both octaves slowly enough that no finger slides."
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: quarter
  - id: clarinet-arpeggios-and-one-and-one-b-flat
    instrument: clarinet
    title: "Arpeggios and one-and-one B♭"
    level: intermediate
    category: technique
    order: 14
    videoPath: clarinet/arpeggios-and-one-and-one-b-flat.mp4
    thumbPath: clarinet/arpeggios-and-one-and-one-b-flat.jpg
    description: 'B♭5 is normally A5 plus the lowest side key, but that is clumsy next to F5 or D5. In those leaps use "one and one": thumb, register key and the first finger of each hand. It works only if the bridge key between the joints is lined up.'
    practiceSteps:
      - "Compare the side and one-and-one fingerings on a long B♭5."
      - "Slur B♭4, D5, F5, B♭5 and back using one and one."
      - "Play the B♭ major scale with the side key, and notice why it suits stepwise music."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: eighth
  - id: clarinet-joplins-the-entertainer
    instrument: clarinet
    title: "Joplin's The Entertainer"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: clarinet/joplins-the-entertainer.mp4
    thumbPath: clarinet/joplins-the-entertainer.jpg
    description: "Scott Joplin's rag of 1902 sets a syncopated tune against a steady marching bass. In C major its main tune opens D, D♯, E and then bounces between that E and the C above. Keep the rhythm straight and unhurried, leaning on the notes that fall between beats."
    practiceSteps:
      - "Clap the first phrase while counting every subdivision aloud."
      - "Slur E4 to C5 slowly until all the fingers land together."
      - "Play the first strain with light staccato and full-length tied notes."
  - id: clarinet-first-altissimo-notes
    instrument: clarinet
    title: "First altissimo notes"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: clarinet/first-altissimo-notes.mp4
    thumbPath: clarinet/first-altissimo-notes.jpg
    description: "Above C6, your left first finger lifts to act as a second register key. From E5, lifting it gives C♯6, and from F5 it gives D6. Add the right E♭ key for D and the notes just above it, but leave it off for C♯."
    practiceSteps:
      - "Slur A3, E5, C♯6 with the same embouchure on all three."
      - "Slur B♭3, F5, D6, adding the E♭ key at the top."
      - "Hold D6 at a comfortable volume, then rest your lip."
    exercise:
      kind: longTone
      note: "D6"
      durationSec: 6
      dynamic: mf
  - id: clarinet-trills-with-the-side-keys
    instrument: clarinet
    title: "Trills with the side keys"
    level: intermediate
    category: technique
    order: 17
    videoPath: clarinet/trills-with-the-side-keys.mp4
    thumbPath: clarinet/trills-with-the-side-keys.jpg
    description: "Some trills across the break are impossible with normal fingerings, which is why the two top side keys exist. Holding throat A and adding the top one gives a B, and the second from the top gives a clear B♭. Play them with the side of your right first finger and keep the movement small."
    practiceSteps:
      - "Trill from A4 to B with the top side key in slow eighth notes."
      - "Trill from A4 to B♭ with the key below it."
      - "Trill E5 to F5 with ordinary fingers, then make the side-key trills just as even."
  - id: clarinet-brahmss-hungarian-dance-no-5
    instrument: clarinet
    title: "Brahms's Hungarian Dance No. 5"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: clarinet/brahmss-hungarian-dance-no-5.mp4
    thumbPath: clarinet/brahmss-hungarian-dance-no-5.jpg
    description: "This dance swings between a fiery minor tune and sudden slow, teasing bars. In written A minor it opens with a dotted leap from E up to A and needs G♯ as its leading note. Decide exactly where each tempo change begins, so that the freedom sounds deliberate."
    practiceSteps:
      - "Play the opening in the chalumeau with a broad, strong tone."
      - "Practise each quick run slurred, then with its printed tonguing."
      - "Rehearse the joins between slow and fast sections, two bars either side."
    exercise:
      kind: scale
      key: "A"
      mode: harmonicMinor
      octaves: 2
      tempo: 76
      noteValue: eighth
  - id: clarinet-blending-in-a-clarinet-section
    instrument: clarinet
    title: "Blending in a clarinet section"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: clarinet/blending-in-a-clarinet-section.mp4
    thumbPath: clarinet/blending-in-a-clarinet-section.jpg
    description: "Two clarinets slightly out of tune produce a wobble called beating, which slows as the pitches approach. You can lower a note by hovering fingers close over the open holes, a technique called shading. There is much less room to raise one, so do not tune with the barrel too far out."
    practiceSteps:
      - "Hold D4 against a drone or a partner and listen for beats."
      - "Lower your free fingers slowly towards their holes and hear the pitch dip."
      - "Play a band phrase softly enough to hear your neighbour as well as yourself."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 14
      dynamic: mp
  - id: clarinet-thirds-across-the-break
    instrument: clarinet
    title: "Thirds across the break"
    level: intermediate
    category: technique
    order: 20
    videoPath: clarinet/thirds-across-the-break.mp4
    thumbPath: clarinet/thirds-across-the-break.jpg
    description: "Scales in thirds cross the break several times in a row, with a different group of fingers each time. Keep the right hand down during throat notes whenever the notes on either side need it. Uneven practice rhythms show which change is the slow one."
    practiceSteps:
      - "Slur F4, A4, G4, B♭4, A4, C5, B♭4, D5 with the fewest movements you can."
      - "Repeat in long-short and then short-long rhythm."
      - "Play the plain F major scale and listen for an equally smooth crossing."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 84
      noteValue: eighth
  - id: clarinet-tchaikovskys-fifth-the-opening
    instrument: clarinet
    title: "Tchaikovsky's Fifth: the opening"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: clarinet/tchaikovskys-fifth-the-opening.mp4
    thumbPath: clarinet/tchaikovskys-fifth-the-opening.jpg
    description: "Two clarinets in unison open Tchaikovsky's Fifth Symphony with a sombre theme in the chalumeau. The part is for clarinet in A and written in G minor, starting on B♭3. Low notes go sharp when soft, so keep the jaw easy and the sound full even in piano."
    practiceSteps:
      - "Tune a quiet B♭3 and C4 before you start."
      - "Count sixteenth notes under the dotted rhythms and tongue the repeated notes very gently."
      - "Play the theme with a recording of yourself, trying to sound like one player."
    exercise:
      kind: scale
      key: "G"
      mode: naturalMinor
      octaves: 1
      tempo: 56
      noteValue: quarter
  - id: clarinet-double-lip-practice-for-tone
    instrument: clarinet
    title: "Double-lip practice for tone"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: clarinet/double-lip-practice-for-tone.mp4
    thumbPath: clarinet/double-lip-practice-for-tone.jpg
    description: "In a double-lip embouchure, the upper lip covers the top teeth as well. Biting becomes obvious at once, so the muscles around the mouth have to do the work. A minute or two is plenty, and you should stop if the lip feels sore."
    practiceSteps:
      - "Sit with the bell resting on your knees and play soft low notes double-lipped."
      - "Slur a slow octave scale the same way, noticing how gently the fingers must land."
      - "Return your top teeth to the mouthpiece and keep the same roundness on C5."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 16
      dynamic: mp
  - id: clarinet-half-holing-up-to-g6
    instrument: clarinet
    title: "Half-holing up to G6"
    level: advanced
    category: technique
    order: 2
    videoPath: clarinet/half-holing-up-to-g6.mp4
    thumbPath: clarinet/half-holing-up-to-g6.jpg
    description: "With the right E♭ key added, lifting the left first finger from G5 gives E6, and from G♯5 gives F6. In a slur these notes can pop out, so roll that finger down to uncover only part of its hole. F♯6 and G6 have several fingerings, and it pays to know two of each."
    practiceSteps:
      - "Slur G5 to E6, rolling the finger until the change is as quiet as a step."
      - "Try your chart's fingerings for F♯6 and G6 with a tuner and note the best."
      - "Play G major from G4 to G6, keeping the jaw still, then hold the top note."
    exercise:
      kind: longTone
      note: "G6"
      durationSec: 6
      dynamic: mf
  - id: clarinet-webers-concertino
    instrument: clarinet
    title: "Weber's Concertino"
    level: advanced
    category: repertoire
    order: 3
    videoPath: clarinet/webers-concertino.mp4
    thumbPath: clarinet/webers-concertino.jpg
    description: "Weber wrote the Concertino in 1811 for Heinrich Baermann, and it unfolds like an opera scene. The clarinet enters on a long, quiet B♭5, then moves on to a theme with variations and a brilliant finish in six-eight. Each section needs its own voice."
    practiceSteps:
      - "Practise the first note alone, growing from a clean, soft start."
      - "Play the theme simply, then find its notes inside the first variation."
      - "Learn the closing runs one beat at a time, always finishing on the next beat."
    exercise:
      kind: longTone
      note: "Bb5"
      durationSec: 12
      dynamic: p
  - id: clarinet-from-silence-and-back-again
    instrument: clarinet
    title: "From silence and back again"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: clarinet/from-silence-and-back-again.mp4
    thumbPath: clarinet/from-silence-and-back-again.jpg
    description: 'The clarinet can fade in from nothing, an effect marked "niente". Set the embouchure, blow air that is just too slow to sound, and speed it up until the reed begins to move. The support must stay firm through a fade, or the note drops out early.'
    practiceSteps:
      - "Let E4 emerge from breath noise over four slow counts."
      - "Fade it until you cannot tell when the tone stopped."
      - "Repeat on B4 and then A5, guarding against undertones and sharpness."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 18
      dynamic: pp
  - id: clarinet-building-a-faster-single-tongue
    instrument: clarinet
    title: "Building a faster single tongue"
    level: advanced
    category: technique
    order: 5
    videoPath: clarinet/building-a-faster-single-tongue.mp4
    thumbPath: clarinet/building-a-faster-single-tongue.jpg
    description: "Tongue speed comes from a tiny stroke riding on strong air. Short bursts train it without the tension that builds up in long runs. In real passages, slurring two notes and tonguing two can give the same sparkle at a higher tempo."
    practiceSteps:
      - "Play four quick sixteenth notes and a long note on G4, then on G5."
      - "Lengthen the burst to nine notes, moving up and down a scale."
      - "Tongue the whole of C major, staying at a speed where your jaw is still."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 2
      tempo: 126
      noteValue: eighth
  - id: clarinet-mozarts-concerto-the-allegro
    instrument: clarinet
    title: "Mozart's concerto: the Allegro"
    level: advanced
    category: repertoire
    order: 6
    videoPath: clarinet/mozarts-concerto-the-allegro.mp4
    thumbPath: clarinet/mozarts-concerto-the-allegro.jpg
    description: "The first solo opens with a falling third, written G5 to E5, and soon ranges across every register. Mozart wrote it for a basset clarinet with extra low notes, which is why editions differ over octaves. Treat the high and low phrases as two singers in conversation."
    practiceSteps:
      - "Play the first eight bars, tapering the weak note at the end of each slur."
      - "Name the scale or chord behind each sixteenth-note run."
      - "Practise the wide leaps slowly, with the same tongue position at both ends."
  - id: clarinet-changing-to-the-clarinet-in-a
    instrument: clarinet
    title: "Changing to the clarinet in A"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: clarinet/changing-to-the-clarinet-in-a.mp4
    thumbPath: clarinet/changing-to-the-clarinet-in-a.jpg
    description: "The A clarinet sounds a minor third below its written note, which makes sharp orchestral keys easier. It is longer and a little more resistant, and it will be cold and flat when you pick it up. Without one, you can play its parts on the B♭ by reading a semitone lower."
    practiceSteps:
      - "Play a phrase in C major, then in B major as if covering an A clarinet part."
      - "Note any low E in the part, since it falls below the B♭ clarinet's range when transposed."
      - "If you have both instruments, rehearse moving the mouthpiece across without disturbing the reed."
    exercise:
      kind: scale
      key: "B"
      mode: major
      octaves: 2
      tempo: 76
      noteValue: eighth
  - id: clarinet-legato-fingers-and-downward-slurs
    instrument: clarinet
    title: "Legato fingers and downward slurs"
    level: advanced
    category: technique
    order: 8
    videoPath: clarinet/legato-fingers-and-downward-slurs.mp4
    thumbPath: clarinet/legato-fingers-and-downward-slurs.jpg
    description: "In slow music, a finger that snaps down makes an audible bump. Lift it a little beforehand and close the hole as if pressing into soft clay. Wide downward slurs can hang on the upper note, and the faintest brush of the tongue will release them."
    practiceSteps:
      - "Slur C4 down to low F, taking a whole beat to prepare each finger."
      - "Slur G5 down to C4, first with a hidden tongue stroke and then without."
      - "Play D♭ major so smoothly that no key can be heard closing."
    exercise:
      kind: scale
      key: "Db"
      mode: major
      octaves: 2
      tempo: 50
      noteValue: quarter
  - id: clarinet-brahmss-sonata-in-e-flat
    instrument: clarinet
    title: "Brahms's Sonata in E♭"
    level: advanced
    category: repertoire
    order: 9
    videoPath: clarinet/brahmss-sonata-in-e-flat.mp4
    thumbPath: clarinet/brahmss-sonata-in-e-flat.jpg
    description: "Brahms wrote his two clarinet sonatas in 1894 after hearing Richard Mühlfeld play. The second opens Allegro amabile, with a melody whose wide intervals must sound effortless. The piano is an equal partner and often has the tune."
    practiceSteps:
      - "Play the opening with its leaps folded into one octave to hear the line."
      - "Restore the octaves, blowing through the note before each leap."
      - "Read the piano score and mark the bars where you accompany."
  - id: clarinet-balancing-a-reed
    instrument: clarinet
    title: "Balancing a reed"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: clarinet/balancing-a-reed.mp4
    thumbPath: clarinet/balancing-a-reed.jpg
    description: "A reed that is stiffer on one side sounds stuffy however well you play. Rotating the mouthpiece in your lips damps one edge and lets you hear the other alone. Remove cane only from the stiff side, a trace at a time, and leave the tip and the central heart untouched."
    practiceSteps:
      - "Play open G with the clarinet rotated slightly left and then right, and decide which free edge sounds duller."
      - "On a spare reed, give that side two light strokes of very fine abrasive paper, with an adult's help if you are young."
      - "Test again and stop as soon as the two sides match."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 12
      dynamic: f
  - id: clarinet-diminished-and-dominant-sevenths
    instrument: clarinet
    title: "Diminished and dominant sevenths"
    level: advanced
    category: technique
    order: 11
    videoPath: clarinet/diminished-and-dominant-sevenths.mp4
    thumbPath: clarinet/diminished-and-dominant-sevenths.jpg
    description: "Much clarinet passagework is built from seventh chords, so learning them saves reading note by note. There are only three different diminished sevenths, each a stack of minor thirds. Their difficulty lies in the little fingers, which need planning before speed."
    practiceSteps:
      - "Slur E, G, B♭, C♯ from low E through two octaves, then start on F and on F♯."
      - "Play the dominant seventh G, B, D, F and resolve it to C."
      - "Play C harmonic minor, then pick out its diminished seventh B, D, F, A♭."
    exercise:
      kind: scale
      key: "C"
      mode: harmonicMinor
      octaves: 2
      tempo: 100
      noteValue: eighth
  - id: clarinet-beethovens-pastoral-solos
    instrument: clarinet
    title: "Beethoven's Pastoral solos"
    level: advanced
    category: repertoire
    order: 12
    videoPath: clarinet/beethovens-pastoral-solos.mp4
    thumbPath: clarinet/beethovens-pastoral-solos.jpg
    description: "The clarinet solos in Beethoven's Sixth Symphony test control more than speed. Near the end of the first movement comes a chain of triplets that must fade without slowing, and the slow movement closes with the clarinet as a cuckoo. Both depend on the air staying firm as the sound gets smaller."
    practiceSteps:
      - "Slur the first-movement triplets to even out the fingers."
      - "Add the articulation and the diminuendo with a metronome running."
      - "Play the cuckoo's falling third ten times, making every call identical."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 112
      noteValue: eighth
  - id: clarinet-tuning-the-altissimo
    instrument: clarinet
    title: "Tuning the altissimo"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: clarinet/tuning-the-altissimo.mp4
    thumbPath: clarinet/tuning-the-altissimo.jpg
    description: "High notes respond strongly to voicing, and each fingering has its own pitch. F6 and F♯6 are often flat, and adding the right-hand sliver key can lift them. Choose a fingering that is in tune at the dynamic you need, rather than biting a poor one into place."
    practiceSteps:
      - "Play each note from C♯6 to G6 after the note an octave below, and record its tendency."
      - "Try the sliver key on the flat ones and check the result."
      - "Hold E6 steadily, keeping high-note work to five minutes at a time."
    exercise:
      kind: longTone
      note: "E6"
      durationSec: 10
      dynamic: mf
  - id: clarinet-the-clarinet-glissando
    instrument: clarinet
    title: "The clarinet glissando"
    level: advanced
    category: technique
    order: 14
    videoPath: clarinet/the-clarinet-glissando.mp4
    thumbPath: clarinet/the-clarinet-glissando.jpg
    description: 'A true glissando works best in the upper clarion, where the fingers can slide gradually off open holes. Fingers alone give steps, so the tongue must also pull the pitch down and smear them together. This is one of the few times you leave the "ee" position on purpose.'
    practiceSteps:
      - 'Bend C6 down as far as you can by moving from "ee" towards "aw".'
      - "Slide your fingers sideways off the holes from G5 to C6 while holding that bend."
      - "Extend the slide down to D5, arriving on a centred C6 each time."
  - id: clarinet-gershwins-rhapsody-in-blue
    instrument: clarinet
    title: "Gershwin's Rhapsody in Blue"
    level: advanced
    category: repertoire
    order: 15
    videoPath: clarinet/gershwins-rhapsody-in-blue.mp4
    thumbPath: clarinet/gershwins-rhapsody-in-blue.jpg
    description: "The opening of Rhapsody in Blue was written as a scale, and became a slide in rehearsals for the 1924 premiere. It starts with a trill on low G and rises to C6. Most players finger the notes as far as the lower clarion and smear the rest."
    practiceSteps:
      - "Join the low trill to a fast, even run up to D5."
      - "Practise the handover from fingered notes to slide until there is no gap."
      - "Carry on into the bluesy theme, keeping a pulse beneath the freedom."
    exercise:
      kind: longTone
      note: "C6"
      durationSec: 10
      dynamic: f
  - id: clarinet-breath-planning-for-long-solos
    instrument: clarinet
    title: "Breath planning for long solos"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: clarinet/breath-planning-for-long-solos.mp4
    thumbPath: clarinet/breath-planning-for-long-solos.jpg
    description: "A clarinet uses air slowly, so you can feel breathless with your lungs still half full. The cure is to breathe out before breathing in. Plan both kinds of breath in a long movement, and never push on if you feel dizzy."
    practiceSteps:
      - "Mark a page with ticks for breathing in and circles for breathing out."
      - "Play it through, taking only as much air as each phrase needs."
      - "Sustain a quiet low A for as long as is comfortable, then release the leftover air before you inhale."
    exercise:
      kind: longTone
      note: "A3"
      durationSec: 24
      dynamic: p
  - id: clarinet-reading-c-clarinet-parts
    instrument: clarinet
    title: "Reading C clarinet parts"
    level: advanced
    category: technique
    order: 17
    videoPath: clarinet/reading-c-clarinet-parts.mp4
    thumbPath: clarinet/reading-c-clarinet-parts.jpg
    description: "Classical scores often call for a clarinet in C, and most players cover it on the B♭ by reading a tone higher. Add two sharps to the key signature, or cancel two flats. The break now falls in a different place on the page, so a printed A4 becomes a clarion B."
    practiceSteps:
      - "Play a simple flute or oboe tune in G major as A major."
      - "Scan a new part for accidentals and little-finger traps before playing."
      - "Transpose eight bars at sight each day without stopping."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 2
      tempo: 108
      noteValue: eighth
  - id: clarinet-debussys-premiere-rhapsodie
    instrument: clarinet
    title: "Debussy's Première rhapsodie"
    level: advanced
    category: repertoire
    order: 18
    videoPath: clarinet/debussys-premiere-rhapsodie.mp4
    thumbPath: clarinet/debussys-premiere-rhapsodie.jpg
    description: "Debussy wrote this rhapsody as a test piece for the Paris Conservatoire in 1910. It asks for long, very quiet lines in the high register and then for playful agility. His markings are precise, so learn what is printed before adding freedom of your own."
    practiceSteps:
      - "Translate every French direction and write it into your part."
      - "Practise the high, slow melody at mezzo forte, then reduce it without changing your voicing."
      - "Play the scherzando passages slowly with every dot, slur and accent in place."
    exercise:
      kind: longTone
      note: "D6"
      durationSec: 12
      dynamic: pp
  - id: clarinet-projecting-without-forcing
    instrument: clarinet
    title: "Projecting without forcing"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: clarinet/projecting-without-forcing.mp4
    thumbPath: clarinet/projecting-without-forcing.jpg
    description: "A clarinet carries through an orchestra by the ring in its sound more than by sheer volume. Too little mouthpiece or too much jaw pressure stops the reed from swinging fully. Find the most mouthpiece you can control, and let a high tongue keep the tone focused."
    practiceSteps:
      - "Play open G, taking in a little more mouthpiece each time until it squeaks, then go back slightly."
      - "Hold F5 forte in that position, with the corners firm and the pitch up."
      - "Record it from across a large room and compare it with your usual sound."
    exercise:
      kind: longTone
      note: "F5"
      durationSec: 14
      dynamic: f
  - id: clarinet-tremolos-and-quick-leaps
    instrument: clarinet
    title: "Tremolos and quick leaps"
    level: advanced
    category: technique
    order: 20
    videoPath: clarinet/tremolos-and-quick-leaps.mp4
    thumbPath: clarinet/tremolos-and-quick-leaps.jpg
    description: "A tremolo is a trill between notes more than a step apart, so several fingers must act as one. Those within a register usually work with normal fingerings, while those over the break may need a side key or a special fingering. At speed, evenness matters more than the perfect tone of either note."
    practiceSteps:
      - "Alternate C4 and E4 in measured sixteenth notes, keeping the two moving fingers close to their holes."
      - "Do the same with D5 and F5, then E5 and G5."
      - "Find a tremolo across the break in your music and test the options on a trill chart with a tuner."
  - id: clarinet-saint-saenss-clarinet-sonata
    instrument: clarinet
    title: "Saint-Saëns's Clarinet Sonata"
    level: advanced
    category: repertoire
    order: 21
    videoPath: clarinet/saint-saenss-clarinet-sonata.mp4
    thumbPath: clarinet/saint-saenss-clarinet-sonata.jpg
    description: "Saint-Saëns wrote this sonata in 1921, the last year of his life. Its slow movement, in written F minor, gives a solemn melody loudly in the chalumeau and then very softly high above, and the finale races before returning to the gentle opening tune. It draws on every register and nearly every skill in this course."
    practiceSteps:
      - "Play the two halves of the slow movement back to back, keeping both in tune."
      - "Learn the finale's runs in short groups, marking little-finger choices as you go."
      - "Rehearse going from the last fast passage into the quiet ending with a settled breath."
    exercise:
      kind: scale
      key: "F"
      mode: harmonicMinor
      octaves: 2
      tempo: 60
      noteValue: quarter
