# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: saxophone-a-sound-on-the-mouthpiece
    instrument: saxophone
    title: "A sound on the mouthpiece"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: saxophone/a-sound-on-the-mouthpiece.mp4
    thumbPath: saxophone/a-sound-on-the-mouthpiece.jpg
    description: 'Every saxophone, from soprano to baritone, starts with a damp reed lined up with the tip of the mouthpiece. Rest your top teeth on top, let your lower lip cushion the reed and close your mouth like a drawstring bag. Blow warm air, as if saying "hoo".'
    practiceSteps:
      - "Wet the reed, place its flat side on the mouthpiece and secure it with the ligature, without touching its tip."
      - "Twist the mouthpiece onto the greased neck cork and blow a steady note, using the neck alone if it comes off the body."
      - "Take in a little more mouthpiece if the sound is pinched, or less if it honks."
  - id: saxophone-strap-hands-and-b-a-and-g
    instrument: saxophone
    title: "Strap, hands and B, A and G"
    level: beginner
    category: technique
    order: 2
    videoPath: saxophone/strap-hands-and-b-a-and-g.mp4
    thumbPath: saxophone/strap-hands-and-b-a-and-g.jpg
    description: "Adjust the strap or harness until the mouthpiece comes to your mouth while you sit tall. Put your right thumb under its hook and your left thumb on the round rest above. Your left first finger plays B, adding the middle finger gives A, and adding the ring finger gives G."
    practiceSteps:
      - "Clip on the strap before fitting the neck, always keeping one hand on the saxophone."
      - "Find the three main left-hand keys, skipping the small pearl just under the B key."
      - "Play B, A and G for four slow counts each with curved fingers."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 4
      dynamic: mf
  - id: saxophone-merrily-we-roll-along
    instrument: saxophone
    title: "Merrily We Roll Along"
    level: beginner
    category: repertoire
    order: 3
    videoPath: saxophone/merrily-we-roll-along.mp4
    thumbPath: saxophone/merrily-we-roll-along.jpg
    description: "This tune opens B, A, G, A, B, B, B and can be played with just those three notes. Written notes have the same fingerings on every saxophone, although each size sounds at a different pitch. Keep your fingertips touching the pearls even when the keys are open."
    practiceSteps:
      - "Say the note names in rhythm while fingering them silently."
      - "Play the first four bars, staying on B where the sung tune skips higher."
      - "Play it all, watching in a mirror for fingers that fly away."
  - id: saxophone-warm-air-and-a-loose-jaw
    instrument: saxophone
    title: "Warm air and a loose jaw"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: saxophone/warm-air-and-a-loose-jaw.mp4
    thumbPath: saxophone/warm-air-and-a-loose-jaw.jpg
    description: "A saxophone reed needs room to swing, and biting makes the tone small and sharp. Let your lips hold the mouthpiece from all sides while your throat stays as easy as in a sigh. Try it on a new note, C5 in the third space, which uses the left middle finger alone."
    practiceSteps:
      - "Sigh warm air onto your palm, then blow the same way into a G."
      - "Breathe in by dropping your jaw, leaving your top teeth on the mouthpiece."
      - "Hold C for six seconds, aiming for a level, unwavering sound."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 6
      dynamic: mf
  - id: saxophone-starting-notes-with-the-tongue
    instrument: saxophone
    title: "Starting notes with the tongue"
    level: beginner
    category: technique
    order: 5
    videoPath: saxophone/starting-notes-with-the-tongue.mp4
    thumbPath: saxophone/starting-notes-with-the-tongue.jpg
    description: 'Say "doo" and let the front of your tongue brush the reed near its tip. The air does the work, and the tongue only divides it into notes. A slapping noise means too much tongue is touching, while a huffing sound means none is.'
    practiceSteps:
      - 'Blow one long A and divide it into four with "doo".'
      - "Tongue two notes each on G, A, B and C without breathing between them."
      - "Go back and forth from B to C, swapping fingers exactly as the tongue touches."
  - id: saxophone-go-tell-aunt-rhody
    instrument: saxophone
    title: "Go Tell Aunt Rhody"
    level: beginner
    category: repertoire
    order: 6
    videoPath: saxophone/go-tell-aunt-rhody.mp4
    thumbPath: saxophone/go-tell-aunt-rhody.jpg
    description: "In G major this folk song begins B, B, A, G, G and later reaches up to D5. For that D, close the three main keys of each hand and press the octave key with your left thumb. C to D is a big change, so give it a moment by itself first."
    practiceSteps:
      - "Hold D5, checking that your palms are not brushing any other keys."
      - "Move from C to D five times, landing every finger together."
      - "Play the song slowly, breathing after every second bar."
    exercise:
      kind: longTone
      note: "D5"
      durationSec: 6
      dynamic: mf
  - id: saxophone-drying-and-packing-your-saxophone
    instrument: saxophone
    title: "Drying and packing your saxophone"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: saxophone/drying-and-packing-your-saxophone.mp4
    thumbPath: saxophone/drying-and-packing-your-saxophone.jpg
    description: "Damp pads turn sticky, and bent keys leak, so a minute of care saves a lot of squeaks. Rinse your mouth with water before playing and dry the instrument afterwards. Lift it by the bell or body, never by the neck or the long rods."
    practiceSteps:
      - "Take off the reed, wipe it and store it flat in a holder."
      - "Pull a swab of the right size through the neck and body, or on baritone empty the water key and dry the neck."
      - "Fit the end plug if you have one, and latch the case before lifting it."
  - id: saxophone-the-right-hand-f-e-and-low-d
    instrument: saxophone
    title: "The right hand: F, E and low D"
    level: beginner
    category: technique
    order: 8
    videoPath: saxophone/the-right-hand-f-e-and-low-d.mp4
    thumbPath: saxophone/the-right-hand-f-e-and-low-d.jpg
    description: "Keep G fingered and add your right first finger for F, the middle finger for E and the ring finger for low D. Make a loose C shape with the hand so it clears the side keys. If low D jumps up an octave, check your thumb is off the octave key and relax your jaw."
    practiceSteps:
      - "Walk down G, F, E, D in one breath without tonguing."
      - 'Start each of those notes on its own with a gentle "doo".'
      - "Hold low D with the same easy mouth you use for G."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 6
      dynamic: mf
  - id: saxophone-london-bridge-with-both-hands
    instrument: saxophone
    title: "London Bridge with both hands"
    level: beginner
    category: repertoire
    order: 9
    videoPath: saxophone/london-bridge-with-both-hands.mp4
    thumbPath: saxophone/london-bridge-with-both-hands.jpg
    description: "Starting on A, London Bridge goes A, B, A, G, F♯, G, A. For F♯, finger G and add your right middle finger, leaving the first finger up. The tune opens with a dotted quarter note, which lasts a beat and a half and is followed by a quick eighth note."
    practiceSteps:
      - "Alternate G and F♯, then F♯ and E."
      - 'Count "one, two-and, three, four" while clapping the first bar.'
      - "Play the whole tune, taking care over the final E, A, F♯, D."
  - id: saxophone-the-octave-key-and-g-major
    instrument: saxophone
    title: "The octave key and G major"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: saxophone/the-octave-key-and-g-major.mp4
    thumbPath: saxophone/the-octave-key-and-g-major.jpg
    description: "From D5 upwards, the octave key lets you reuse fingerings you already know. Add it to E, F♯ and G and they sound an octave higher. Rock the tip of your thumb onto the key while the rest of it stays on the thumb rest."
    practiceSteps:
      - "Hold low G and add the octave key without tightening your lips."
      - "Play D5, E5, F♯5, G5 and back."
      - "Play G major from G4 to G5, remembering its F♯."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: saxophone-smoothing-the-step-from-c-to-d
    instrument: saxophone
    title: "Smoothing the step from C to D"
    level: beginner
    category: technique
    order: 11
    videoPath: saxophone/smoothing-the-step-from-c-to-d.mp4
    thumbPath: saxophone/smoothing-the-step-from-c-to-d.jpg
    description: "Between C5 and D5 you move from a short tube to a long one, and any late finger makes a blip. Slurring, or changing notes without the tongue, lets you hear it. Leave the left middle finger down as an anchor and keep blowing into the extra resistance of D."
    practiceSteps:
      - "Finger C to D silently and listen for one single pop of the pads."
      - "Slur the pair in half notes, quarter notes and then eighth notes."
      - "Slur B, C, D, E and back with the air at one steady speed."
  - id: saxophone-michael-row-the-boat-ashore
    instrument: saxophone
    title: "Michael, Row the Boat Ashore"
    level: beginner
    category: repertoire
    order: 12
    videoPath: saxophone/michael-row-the-boat-ashore.mp4
    thumbPath: saxophone/michael-row-the-boat-ashore.jpg
    description: 'This spiritual begins by climbing a chord, G, B, D, before rocking between D and E. It is a call and response: one voice sings a line and everyone answers "hallelujah". Show the difference by playing the call boldly and the answer more gently.'
    practiceSteps:
      - "Slur G, B, D until the skip to D is clean."
      - "Play each call forte, which means loud, without puffing your cheeks."
      - "Answer it piano, which means soft, using less air but the same mouth shape."
  - id: saxophone-tuning-on-the-neck-cork
    instrument: saxophone
    title: "Tuning on the neck cork"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: saxophone/tuning-on-the-neck-cork.mp4
    thumbPath: saxophone/tuning-on-the-neck-cork.jpg
    description: "Pushing the mouthpiece further onto the cork raises the pitch, and drawing it back lowers it. When a band tunes to concert B♭, alto and baritone play G, while soprano and tenor play C. Support the neck as you twist so that it cannot bend."
    practiceSteps:
      - "Play for a few minutes, then check your tuning note with a tuner."
      - "Move the mouthpiece a little at a time until the note is centred with a relaxed jaw."
      - "Mark the spot on the cork in pencil and check it against a long G."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 8
      dynamic: mf
  - id: saxophone-down-to-low-c
    instrument: saxophone
    title: "Down to low C"
    level: beginner
    category: technique
    order: 14
    videoPath: saxophone/down-to-low-c.mp4
    thumbPath: saxophone/down-to-low-c.jpg
    description: "Finger low D and press the lower of the two right little-finger keys for C4. Low notes speak when every pad is closed and the air is broad and warm. If C still refuses after patient tries, ask a teacher or repairer to check for a leak."
    practiceSteps:
      - "Slur G, F, E, D, C, growing a little louder as you descend."
      - 'Start low C by itself, thinking "doh".'
      - "Play C major from C4 to C5, using F natural."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: saxophone-joy-to-the-world
    instrument: saxophone
    title: "Joy to the World"
    level: beginner
    category: repertoire
    order: 15
    videoPath: saxophone/joy-to-the-world.mp4
    thumbPath: saxophone/joy-to-the-world.jpg
    description: "This carol opens with a complete major scale coming down, so in C it runs from C5 to low C. The rhythm is what turns the scale into a tune. Keep the air generous on the way down so that the bottom note rings as clearly as the top."
    practiceSteps:
      - "Play the falling scale in even notes, then in the rhythm of the words."
      - "Practise the leap from low C up to the G that follows it."
      - "Play the whole carol with a bright, clear start to each note."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 6
      dynamic: f
  - id: saxophone-open-c-sharp-and-the-d-major-scale
    instrument: saxophone
    title: "Open C♯ and the D major scale"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: saxophone/open-c-sharp-and-the-d-major-scale.mp4
    thumbPath: saxophone/open-c-sharp-and-the-d-major-scale.jpg
    description: "C♯5 is played with no keys pressed at all, so the strap, thumbs and top teeth must balance the saxophone. It sounds thinner than the D next door, and full air helps them match. D major needs both this C♯ and F♯."
    practiceSteps:
      - "Hold C♯ with every finger resting lightly on its pearl."
      - "Slur C♯ to D, bringing six fingers and the octave key down together."
      - "Play D major from low D, naming the two sharps before you begin."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: saxophone-side-b-flat-and-f-major
    instrument: saxophone
    title: "Side B♭ and F major"
    level: beginner
    category: technique
    order: 17
    videoPath: saxophone/side-b-flat-and-f-major.mp4
    thumbPath: saxophone/side-b-flat-and-f-major.jpg
    description: "To play B♭4, finger A and press the lowest of the three side keys with the edge of your right hand, near the base of the first finger. Only a small tilt of the hand is needed. F major uses this note in place of B."
    practiceSteps:
      - "Rock between A and B♭ with your right fingertips still over their pearls."
      - "Slur B♭ to C, releasing the side key and your left first finger together."
      - "Play F major from F4 to F5, slurring the notes in pairs."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: saxophone-simple-gifts-with-a-dancing-step
    instrument: saxophone
    title: "Simple Gifts with a dancing step"
    level: beginner
    category: repertoire
    order: 18
    videoPath: saxophone/simple-gifts-with-a-dancing-step.mp4
    thumbPath: saxophone/simple-gifts-with-a-dancing-step.jpg
    description: "Joseph Brackett's Shaker song of 1848 was meant for dancing. In F major it starts C, C, F and runs along in eighth notes, with B♭ among them. Light tonguing and a steady two-beat feel keep it moving without hurry."
    practiceSteps:
      - "Practise the opening low Cs until both speak softly."
      - "Loop F, G, A, F, A, B♭, C in even eighth notes."
      - "Play the song while tapping the beat, keeping the long notes full length."
  - id: saxophone-singing-out-on-high-a
    instrument: saxophone
    title: "Singing out on high A"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: saxophone/singing-out-on-high-a.mp4
    thumbPath: saxophone/singing-out-on-high-a.jpg
    description: "A5, on the first ledger line above the staff, is your usual A with the octave key. It is the first note to use the small vent on the neck, so it can sound brighter than G. Reach it with steady air, as squeezing will push it sharp."
    practiceSteps:
      - "Slur from A4 to A5 by moving only your thumb."
      - "Alternate G5 and A5, listening for the same tone on both."
      - "Hold A5 with a tuner and ease your jaw if it reads high."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 8
      dynamic: mf
  - id: saxophone-g-sharp-and-the-left-little-finger
    instrument: saxophone
    title: "G♯ and the left little finger"
    level: beginner
    category: technique
    order: 20
    videoPath: saxophone/g-sharp-and-the-left-little-finger.mp4
    thumbPath: saxophone/g-sharp-and-the-left-little-finger.jpg
    description: "Finger G and press the top key of the cluster under your left little finger to get G♯. Its pad is normally closed and can stick, so test it before you play. With F♯ and C♯, it completes the three sharps of A major."
    practiceSteps:
      - "Press the G♯ key and check that its pad lifts."
      - "Slur F♯, G♯, A in both octaves with a curved little finger."
      - "Play A major from A4 to A5, first tongued and then slurred."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: saxophone-swing-low-sweet-chariot
    instrument: saxophone
    title: "Swing Low, Sweet Chariot"
    level: beginner
    category: repertoire
    order: 21
    videoPath: saxophone/swing-low-sweet-chariot.mp4
    thumbPath: saxophone/swing-low-sweet-chariot.jpg
    description: "This spiritual uses a five-note pentatonic scale, which in G is G, A, B, D and E. Starting on B4, it dips to low D and climbs into the octave-key notes. Play it as you would sing it, holding the long notes and letting the short ones fall easily."
    practiceSteps:
      - "Play the five notes up and down until you know them without looking."
      - "Work out the chorus by ear from its first notes, B, G, B."
      - "Perform it twice, changing one rhythm the second time to make it your own."
  - id: saxophone-mouthpiece-pitch-and-voicing
    instrument: saxophone
    title: "Mouthpiece pitch and voicing"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: saxophone/mouthpiece-pitch-and-voicing.mp4
    thumbPath: saxophone/mouthpiece-pitch-and-voicing.jpg
    description: "The pitch of the mouthpiece alone reveals how tightly you play. Common classical targets are concert C for soprano, A for alto, G for tenor and D for baritone, and jazz players often sit lower. Steer the pitch with the back of your tongue, which is called voicing."
    practiceSteps:
      - "Play the mouthpiece alone at a moderate volume and find its pitch on a tuner."
      - "Slide down a tone and back by changing the vowel, keeping your jaw quiet."
      - "Reassemble, retune and hold B4 with that same feeling."
    exercise:
      kind: longTone
      note: "B4"
      durationSec: 12
      dynamic: mf
  - id: saxophone-bis-b-flat-or-side-b-flat
    instrument: saxophone
    title: "Bis B♭ or side B♭"
    level: intermediate
    category: technique
    order: 2
    videoPath: saxophone/bis-b-flat-or-side-b-flat.mp4
    thumbPath: saxophone/bis-b-flat-or-side-b-flat.jpg
    description: "The small pearl under the B key is the bis key, and covering both with your left first finger gives B♭. It suits flat keys and leaps, since the finger can stay there until a B natural appears. Side B♭ is better when B♭ and B sit next to each other."
    practiceSteps:
      - "Slur G to B♭ and D5 to B♭ with each fingering, and feel the difference."
      - "Learn E♭ by fingering D and adding the upper right little-finger key."
      - "Play B♭ major from B♭4 with your first finger on both pearls throughout."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: saxophone-shenandoah-in-long-phrases
    instrument: saxophone
    title: "Shenandoah in long phrases"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: saxophone/shenandoah-in-long-phrases.mp4
    thumbPath: saxophone/shenandoah-in-long-phrases.jpg
    description: "This American river song needs broad phrases that seem to have no bar lines. In G major it starts on low D and rises through the middle of the saxophone, where the tone changes most from note to note. Let the air lead into each long note and keep it moving until the breath."
    practiceSteps:
      - "Mark breaths at the commas in the words."
      - "Play the highest phrase, matching its tone to the notes below."
      - "Record a verse and listen for long notes that sag before they end."
  - id: saxophone-taming-middle-d-and-open-c-sharp
    instrument: saxophone
    title: "Taming middle D and open C♯"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: saxophone/taming-middle-d-and-open-c-sharp.mp4
    thumbPath: saxophone/taming-middle-d-and-open-c-sharp.jpg
    description: "D5 and E5 are sharp on most saxophones, while the C♯ just below is often flat. Relax your voicing for D and E, or add the low B key, under your left little finger, to a sustained D. Opening the middle right-hand side key, called side C, lifts the C♯."
    practiceSteps:
      - "Play C♯5 and D5 with a tuner and note how far apart their errors are."
      - "Try each correction, keeping only what helps on your instrument."
      - "Hold D5 in tune, first with the extra key and then by voicing alone."
    exercise:
      kind: longTone
      note: "D5"
      durationSec: 12
      dynamic: mf
  - id: saxophone-side-c-and-the-chromatic-scale
    instrument: saxophone
    title: "Side C and the chromatic scale"
    level: intermediate
    category: technique
    order: 5
    videoPath: saxophone/side-c-and-the-chromatic-scale.mp4
    thumbPath: saxophone/side-c-and-the-chromatic-scale.jpg
    description: "Swapping fingers from B to C or from F to F♯ can leave a gap in a quick run. Instead, hold B and add side C, or hold F and add the small F♯ key with your right ring finger. Use side B♭ here too, so that you need not slide off the bis key."
    practiceSteps:
      - "Slur A, B♭, B, C and back with the side keys."
      - "Slur E, F, F♯, G and back with the alternate F♯."
      - "Join them into a chromatic octave from G4 to G5."
    exercise:
      kind: scale
      key: "G"
      mode: chromatic
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: saxophone-petzolds-minuet-in-g
    instrument: saxophone
    title: "Petzold's Minuet in G"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: saxophone/petzolds-minuet-in-g.mp4
    thumbPath: saxophone/petzolds-minuet-in-g.jpg
    description: "This minuet from the notebook of Anna Magdalena Bach was long credited to her husband, but is by Christian Petzold. It begins on D5, drops to G and runs back up, crossing between C and D again and again. A dance in three wants a weighted first beat and two lighter ones."
    practiceSteps:
      - "Slur the eighth notes and lift the quarter notes in the first four bars."
      - "Look for the pattern B, C, B and try side C there."
      - "Play sixteen bars, making the repeat a quiet echo."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 1
      tempo: 88
      noteValue: eighth
  - id: saxophone-the-bell-notes-c-sharp-b-and-b-flat
    instrument: saxophone
    title: "The bell notes: C♯, B and B♭"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: saxophone/the-bell-notes-c-sharp-b-and-b-flat.mp4
    thumbPath: saxophone/the-bell-notes-c-sharp-b-and-b-flat.jpg
    description: "With low C fingered, the left little finger adds C♯4, B3 or B♭3, as your chart shows. Rollers between the keys help it slide without lifting. Keep the same amount of mouthpiece as for higher notes, and let slow, plentiful air fill the whole tube."
    practiceSteps:
      - "Slur C, B, B♭ and back, rolling the little finger lightly."
      - "Tongue four B♭s at mezzo forte without dropping your jaw for each one."
      - "Slur C to C♯ and back, and on a baritone with a low A key try that note too, using your left thumb."
    exercise:
      kind: longTone
      note: "Bb3"
      durationSec: 8
      dynamic: mf
  - id: saxophone-palm-keys-up-to-high-f
    instrument: saxophone
    title: "Palm keys up to high F"
    level: intermediate
    category: technique
    order: 8
    videoPath: saxophone/palm-keys-up-to-high-f.mp4
    thumbPath: saxophone/palm-keys-up-to-high-f.jpg
    description: "B5, C6 and C♯6 are the familiar fingerings plus the octave key, and above them the left palm keys take over. Open the D key for D6 and add the E♭ key for E♭6. Add the top right-hand side key for E6, then the third palm key for F6."
    practiceSteps:
      - "Slur C♯6 to D6, pressing with your hand while the fingers stay curved."
      - "Add one key at a time up to F6, relaxing the jaw because these notes run sharp."
      - "Play two octaves of D major with the same volume at both ends."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: quarter
  - id: saxophone-saint-saenss-the-swan
    instrument: saxophone
    title: "Saint-Saëns's The Swan"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: saxophone/saint-saenss-the-swan.mp4
    thumbPath: saxophone/saint-saenss-the-swan.jpg
    description: "The Swan was written for cello, and its gliding line suits any saxophone. In G major it opens G5, F♯5, B4 and later runs up a scale and leaps to B5. Downward slurs come out cleanly when you hear the lower note first and release the octave key exactly with the fingers."
    practiceSteps:
      - "Slur F♯5 down to B4 until no other note sounds between them."
      - "Count the six quarter notes of each bar aloud while fingering the first phrase."
      - "Play it through, growing gently along the rising scale."
  - id: saxophone-beginning-jaw-vibrato
    instrument: saxophone
    title: "Beginning jaw vibrato"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: saxophone/beginning-jaw-vibrato.mp4
    thumbPath: saxophone/beginning-jaw-vibrato.jpg
    description: 'Saxophone vibrato comes from a small, regular movement of the jaw, like saying "vah-vah". The pitch dips slightly and returns while the air stays constant. Start slowly and measure it, so that it becomes something you can switch on and off.'
    practiceSteps:
      - "Play G5 with one wide dip on each beat at 60."
      - "Move to two, three and four dips per beat, making them shallower as they quicken."
      - "Hold the note straight for four beats, then with vibrato for four."
    exercise:
      kind: longTone
      note: "G5"
      durationSec: 12
      dynamic: mf
  - id: saxophone-tonguing-the-offbeats-in-swing
    instrument: saxophone
    title: "Tonguing the offbeats in swing"
    level: intermediate
    category: technique
    order: 11
    videoPath: saxophone/tonguing-the-offbeats-in-swing.mp4
    thumbPath: saxophone/tonguing-the-offbeats-in-swing.jpg
    description: "Swung eighth notes are played long-short and joined together. Saxophonists get the lilt by lightly tonguing each offbeat and slurring onto the beat. The faster the tempo, the more even the two notes become."
    practiceSteps:
      - "Play C major in straight eighth notes, tonguing the first note and then each offbeat."
      - "Keep that pattern and swing it, with a metronome marking beats two and four."
      - 'End each run with a short, fat "daht", stopping the reed with your tongue.'
  - id: saxophone-hanleys-indiana-with-a-swing
    instrument: saxophone
    title: "Hanley's Indiana with a swing"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: saxophone/hanleys-indiana-with-a-swing.mp4
    thumbPath: saxophone/hanleys-indiana-with-a-swing.jpg
    description: "James Hanley's song of 1917, often called Back Home Again in Indiana, became a favourite at jam sessions. Its plain rhythms leave room to move notes ahead of the beat. Learn the melody as written first, so that each change you make is a choice."
    practiceSteps:
      - "Play the first eight bars of the chorus slowly in strict time."
      - "Repeat with swing tonguing, bringing one long note in half a beat early."
      - "Save vibrato for the last note of each phrase."
  - id: saxophone-your-first-overtones
    instrument: saxophone
    title: "Your first overtones"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: saxophone/your-first-overtones.mp4
    thumbPath: saxophone/your-first-overtones.jpg
    description: "One low fingering can sound several notes, chosen by your voicing alone. Low B♭ also gives B♭4, F5 and B♭5 with no octave key. Practising these teaches the tongue and throat to support each register, and enriches your ordinary tone."
    practiceSteps:
      - "Play F5 normally, then switch to the low B♭ fingering while keeping the F sounding."
      - "Play B♭4 to get it in your ear, then find it on the same low fingering."
      - "Play the normal B♭4 and try to give it the overtone's fullness."
    exercise:
      kind: longTone
      note: "Bb4"
      durationSec: 12
      dynamic: mf
  - id: saxophone-leaving-the-g-sharp-key-down
    instrument: saxophone
    title: "Leaving the G♯ key down"
    level: intermediate
    category: technique
    order: 14
    videoPath: saxophone/leaving-the-g-sharp-key-down.mp4
    thumbPath: saxophone/leaving-the-g-sharp-key-down.jpg
    description: "Closing any main right-hand key also holds the G♯ pad shut, so your little finger can stay on its key through much of a sharp-key passage. The low C♯, B and B♭ keys open G♯ too on most saxophones. Both shortcuts remove awkward little-finger jumps."
    practiceSteps:
      - "Slur F♯ to G♯ with the G♯ key held down throughout."
      - "Slur low C♯ to G♯4 without leaving the C♯ key."
      - "Play E major with the little finger down, lifting it only if a note sounds stuffy."
    exercise:
      kind: scale
      key: "E"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: eighth
  - id: saxophone-bizets-larlesienne-solo
    instrument: saxophone
    title: "Bizet's L'Arlésienne solo"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: saxophone/bizets-larlesienne-solo.mp4
    thumbPath: saxophone/bizets-larlesienne-solo.jpg
    description: "Bizet gave the alto saxophone one of its first great orchestral solos in the Prélude to L'Arlésienne, in 1872. The melody portrays a gentle child and lies over hushed strings. On your own, play the written notes on any saxophone, with a plain tone and narrow vibrato."
    practiceSteps:
      - "Learn the solo without vibrato, checking the long notes with a tuner."
      - "Choose one note in each phrase to aim towards."
      - "Add vibrato and taper each ending without letting it rise in pitch."
    exercise:
      kind: longTone
      note: "C5"
      durationSec: 12
      dynamic: p
  - id: saxophone-matching-reed-to-mouthpiece
    instrument: saxophone
    title: "Matching reed to mouthpiece"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: saxophone/matching-reed-to-mouthpiece.mp4
    thumbPath: saxophone/matching-reed-to-mouthpiece.jpg
    description: "A mouthpiece with a wide tip opening generally needs a softer reed, and a narrow one a harder reed. If high notes close up, the reed is probably too soft, and if low notes will not start quietly it may be too hard. A stronger reed is not a sign of a stronger player."
    practiceSteps:
      - "Try each of your reeds on a soft low D and a full D6."
      - "Set aside any that are chipped or stay wrinkled after wetting."
      - "Keep the four most responsive in rotation and retest them weekly on low D."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 10
      dynamic: p
  - id: saxophone-the-blues-scale-and-short-riffs
    instrument: saxophone
    title: "The blues scale and short riffs"
    level: intermediate
    category: technique
    order: 17
    videoPath: saxophone/the-blues-scale-and-short-riffs.mp4
    thumbPath: saxophone/the-blues-scale-and-short-riffs.jpg
    description: "The blues scale on A is A, C, D, E♭, E and G. Its E♭ is a passing note that sounds best sliding on to D or E. A riff is a short idea repeated, and its rhythm matters more than how many notes it has."
    practiceSteps:
      - "Play the scale from A4 to A5 and back with swing tonguing."
      - "Invent a two-bar riff on three of its notes."
      - "Fill twelve bars with the riff, a repeat of it and a different answer, resting two bars after each."
  - id: saxophone-mortons-jelly-roll-blues
    instrument: saxophone
    title: "Morton's Jelly Roll Blues"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: saxophone/mortons-jelly-roll-blues.mp4
    thumbPath: saxophone/mortons-jelly-roll-blues.jpg
    description: "Jelly Roll Morton published this piece in 1915, and it mixes ragtime rhythm with twelve-bar blues strains. Knowing where the chords change stops you getting lost. In a basic blues, the move to the chord on the fourth note of the key comes in bar five."
    practiceSteps:
      - "Find a twelve-bar strain and play only the root of each chord in time."
      - "Learn its melody, using side keys for the chromatic notes."
      - "Play it once as written and once with your own riffs in the gaps."
  - id: saxophone-playing-quietly-in-a-section
    instrument: saxophone
    title: "Playing quietly in a section"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: saxophone/playing-quietly-in-a-section.mp4
    thumbPath: saxophone/playing-quietly-in-a-section.jpg
    description: "A saxophone easily covers the flutes and clarinets, and it tends to go sharp as it gets softer. Reduce the amount of air while keeping its pressure, and resist closing the reed with your jaw. In a section, fit your sound inside the lead player's and tune to the lowest voice."
    practiceSteps:
      - "Fade A5 from forte to piano over eight beats with a tuner."
      - "Start it softly five times with the pitch already in place."
      - "Play an inner band part against a recording, making sure you can always hear the tune."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 14
      dynamic: p
  - id: saxophone-even-fingers-in-minor-keys
    instrument: saxophone
    title: "Even fingers in minor keys"
    level: intermediate
    category: technique
    order: 20
    videoPath: saxophone/even-fingers-in-minor-keys.mp4
    thumbPath: saxophone/even-fingers-in-minor-keys.jpg
    description: "Runs rush where the fingering is easy and drag where both hands move. E harmonic minor has a good test in its wide step from C to D♯. Use only enough force to close the pads, since clattering keys are a sign of wasted effort."
    practiceSteps:
      - "Loop B4, C5, D♯5, E5 with your fingers never leaving the pearls."
      - "Play the scale in groups of three and then five to move the accents around."
      - "Play two octaves evenly, preparing the palm keys before you reach them."
    exercise:
      kind: scale
      key: "E"
      mode: harmonicMinor
      octaves: 2
      tempo: 72
      noteValue: eighth
  - id: saxophone-in-the-hall-of-the-mountain-king
    instrument: saxophone
    title: "In the Hall of the Mountain King"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: saxophone/in-the-hall-of-the-mountain-king.mp4
    thumbPath: saxophone/in-the-hall-of-the-mountain-king.jpg
    description: "Grieg's tune from Peer Gynt creeps in quietly and repeats until it is wild. In E minor it begins E, F♯, G, A, B, G, B, with chromatic notes to follow. Low staccato needs the air kept ready behind the tongue, or each note will crack upwards."
    practiceSteps:
      - "Slur the theme in the low octave to settle the accidentals."
      - "Play it softly and detached at a slow walk."
      - "Play it three times, each faster and louder, moving up an octave for the last."
    exercise:
      kind: scale
      key: "E"
      mode: naturalMinor
      octaves: 1
      tempo: 96
      noteValue: eighth
  - id: saxophone-matching-the-higher-overtones
    instrument: saxophone
    title: "Matching the higher overtones"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: saxophone/matching-the-higher-overtones.mp4
    thumbPath: saxophone/matching-the-higher-overtones.jpg
    description: "Above B♭5, the low B♭ fingering yields D6, F6 and a flat A♭6. These need a higher, more forward tongue, and no extra bite. Moving between an overtone and its usual fingering shows you the voicing at which that note resonates best."
    practiceSteps:
      - "Climb the overtones of low B♭ as far as they come easily, then try low B and C."
      - "Alternate the D6 overtone with palm-key D, matching the colour."
      - "Play a bugle call on one low fingering, then rest."
    exercise:
      kind: longTone
      note: "D6"
      durationSec: 12
      dynamic: mf
  - id: saxophone-front-e-and-front-f
    instrument: saxophone
    title: "Front E and front F"
    level: advanced
    category: technique
    order: 2
    videoPath: saxophone/front-e-and-front-f.mp4
    thumbPath: saxophone/front-e-and-front-f.jpg
    description: "The key above your left first finger offers another way to the top notes. With the octave key, that front key plus the middle finger gives F6, and adding the ring finger gives E6. These fingerings suit leaps from C6 and behave like altissimo notes, so they prepare you for that register."
    practiceSteps:
      - "Slur C6 to front F by rolling the first finger onto the key."
      - "Play A5, C6, E6 with front E and compare it with the palm version."
      - "Play F major with palm keys at the top, then its arpeggio with front F."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 92
      noteValue: eighth
  - id: saxophone-mussorgskys-the-old-castle
    instrument: saxophone
    title: "Mussorgsky's The Old Castle"
    level: advanced
    category: repertoire
    order: 3
    videoPath: saxophone/mussorgskys-the-old-castle.mp4
    thumbPath: saxophone/mussorgskys-the-old-castle.jpg
    description: "In this movement of Pictures at an Exhibition, a troubadour sings over a bass note that never changes. It is a piano piece that became famous as an alto saxophone solo in orchestral dress. The slow six-eight must keep rocking while each phrase dies away."
    practiceSteps:
      - "Practise the opening rising fourth until the upper note arrives without an accent."
      - "Play the melody over a drone on its keynote."
      - "Fade the last long note, narrowing the vibrato as the sound recedes."
    exercise:
      kind: longTone
      note: "F5"
      durationSec: 16
      dynamic: p
  - id: saxophone-vibrato-as-an-expressive-choice
    instrument: saxophone
    title: "Vibrato as an expressive choice"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: saxophone/vibrato-as-an-expressive-choice.mp4
    thumbPath: saxophone/vibrato-as-an-expressive-choice.jpg
    description: "Speed and width are separate controls. A classical vibrato often runs at about five pulses a second and narrows in soft passages, while a jazz ballad note may start straight and warm up at the end. High notes need much less jaw movement than low ones for the same effect."
    practiceSteps:
      - "Play four pulses per beat at 72, 76 and 80 with an unchanging width."
      - "Keep the speed and widen the vibrato through a crescendo."
      - "Play one phrase in both styles, carrying the vibrato across the note changes in the classical one."
    exercise:
      kind: longTone
      note: "A5"
      durationSec: 16
      dynamic: mf
  - id: saxophone-subtone-in-the-low-register
    instrument: saxophone
    title: "Subtone in the low register"
    level: advanced
    category: technique
    order: 5
    videoPath: saxophone/subtone-in-the-low-register.mp4
    thumbPath: saxophone/subtone-in-the-low-register.jpg
    description: "Subtone is the soft, breathy low sound of a jazz ballad. Draw your lower jaw back a little so that more lip damps the reed, and keep plenty of warm air flowing. It tends to lower the pitch, and it is a colour to add to a full low register rather than a replacement."
    practiceSteps:
      - "Slur from G4 down to C4, easing into subtone as you go."
      - "Alternate full tone and subtone on a single low D."
      - "Start low C in subtone with no tongue and hold it in tune."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 12
      dynamic: pp
  - id: saxophone-rachmaninoffs-vocalise
    instrument: saxophone
    title: "Rachmaninoff's Vocalise"
    level: advanced
    category: repertoire
    order: 6
    videoPath: saxophone/rachmaninoffs-vocalise.mp4
    thumbPath: saxophone/rachmaninoffs-vocalise.jpg
    description: "Rachmaninoff wrote this song with no words, so vowel-like colour has to carry the meaning. Its lines wind on with few obvious places to breathe. On the saxophone the main task is to stop the open notes from standing out against the covered ones."
    practiceSteps:
      - "Mark breaths after tied notes, taking the time from the note you leave."
      - "Find each sustained C♯5 or D5 and choose a fingering that blends with its neighbours."
      - "Play a whole section with one climax, keeping every smaller swell below it."
    exercise:
      kind: scale
      key: "C#"
      mode: naturalMinor
      octaves: 2
      tempo: 56
      noteValue: quarter
  - id: saxophone-mapping-your-own-intonation
    instrument: saxophone
    title: "Mapping your own intonation"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: saxophone/mapping-your-own-intonation.mp4
    thumbPath: saxophone/mapping-your-own-intonation.jpg
    description: "Every saxophone and mouthpiece has its own pattern of sharp and flat notes. If the mouthpiece is too far out, you bite to compensate and the short-tube notes become unreliable. Set its position first, then chart what remains."
    practiceSteps:
      - "Compare the first overtone of low B with fingered B4, moving the mouthpiece until they agree closely."
      - "Play each note before looking at the tuner and write down its error in cents."
      - "Practise your three worst notes against a drone, including the sharpest palm key."
    exercise:
      kind: longTone
      note: "E6"
      durationSec: 12
      dynamic: mf
  - id: saxophone-ghost-notes-and-bebop-tonguing
    instrument: saxophone
    title: "Ghost notes and bebop tonguing"
    level: advanced
    category: technique
    order: 8
    videoPath: saxophone/ghost-notes-and-bebop-tonguing.mp4
    thumbPath: saxophone/ghost-notes-and-bebop-tonguing.jpg
    description: 'A ghosted note is felt more than heard. Rest your tongue lightly on one side of the reed so that it still vibrates, as in "doo-n-doo", then release it for a natural accent. Bebop players ghost the dips in a line and bring out its peaks.'
    practiceSteps:
      - "Hold G4 and alternate clear and muffled eighth notes without stopping the sound."
      - "Play G, D, G, A from G4, ghosting the low D."
      - "Mark the peaks and dips in eight bars of a jazz study and articulate them that way."
  - id: saxophone-wiedoefts-saxophobia
    instrument: saxophone
    title: "Wiedoeft's Saxophobia"
    level: advanced
    category: repertoire
    order: 9
    videoPath: saxophone/wiedoefts-saxophobia.mp4
    thumbPath: saxophone/wiedoefts-saxophobia.jpg
    description: "Rudy Wiedoeft's novelty solos helped to start the saxophone craze of the 1920s. Saxophobia is ragtime at speed, and its charm depends on sounding easy. Work for exact rhythm and a very light tongue before you think about tempo."
    practiceSteps:
      - "Pencil in your choice of bis or side B♭ wherever the note appears."
      - "Practise one strain at half speed, keeping the syncopations crisp."
      - "Alternate one bar at full speed with one bar of rest, then join the bars in pairs."
    exercise:
      kind: scale
      key: "C"
      mode: chromatic
      octaves: 2
      tempo: 116
      noteValue: eighth
  - id: saxophone-entering-the-altissimo
    instrument: saxophone
    title: "Entering the altissimo"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: saxophone/entering-the-altissimo.mp4
    thumbPath: saxophone/entering-the-altissimo.jpg
    description: "Notes above F♯6 are overtones steadied by special fingerings, and the best ones differ between soprano, alto, tenor and baritone. You are ready when the higher overtones and front F come without biting. Many players find A6 easier than G6, so you need not learn them in order."
    practiceSteps:
      - "Play front F, then bend it down a tone and back with your tongue alone."
      - "Hear the target pitch, then try a G6 or A6 fingering from a chart for your size of saxophone."
      - "Stop after five minutes, or sooner if your lip hurts, and finish on relaxed low notes."
    exercise:
      kind: longTone
      note: "F6"
      durationSec: 8
      dynamic: mf
  - id: saxophone-full-range-scales
    instrument: saxophone
    title: "Full-range scales"
    level: advanced
    category: technique
    order: 11
    videoPath: saxophone/full-range-scales.mp4
    thumbPath: saxophone/full-range-scales.jpg
    description: "Saxophone music uses the extremes far more than scales from keynote to keynote do. Start on the keynote, climb to the highest note in the key, descend to the lowest and return. That way each scale trains the palm keys and the little-finger table as well."
    practiceSteps:
      - "Loop the top five notes of E♭ major, up to F6."
      - "Loop its bottom five, down to low B♭, sliding on the rollers."
      - "Play two plain octaves in time, then extend them to the full range at the same tempo."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 2
      tempo: 112
      noteValue: eighth
  - id: saxophone-bachs-first-cello-prelude
    instrument: saxophone
    title: "Bach's first cello Prelude"
    level: advanced
    category: repertoire
    order: 12
    videoPath: saxophone/bachs-first-cello-prelude.mp4
    thumbPath: saxophone/bachs-first-cello-prelude.jpg
    description: "The Prelude of Bach's Cello Suite No. 1 is a stream of broken chords, and a saxophone transcription makes a searching study. The lowest note of each pattern forms a bass line that the listener should be able to follow. A cellist never has to breathe, so your breaths must sound like phrasing."
    practiceSteps:
      - "Play only the bass notes of the first eight bars."
      - "Add the other notes, keeping one embouchure for the wide slurs."
      - "Place each breath just after a bass note and ease back into tempo."
  - id: saxophone-soft-attacks-at-the-bottom
    instrument: saxophone
    title: "Soft attacks at the bottom"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: saxophone/soft-attacks-at-the-bottom.mp4
    thumbPath: saxophone/soft-attacks-at-the-bottom.jpg
    description: "A quiet low entry in classical music needs a clear tone with no subtone fuzz. Close the keys early, set the voicing and build gentle air pressure with your tongue on the reed. Then simply let the reed go, without any movement of the jaw."
    practiceSteps:
      - "Repeat low C from mezzo forte down to pianissimo, keeping the start identical."
      - "Do the same on B and B♭, pausing between attempts."
      - "Hold a soft B♭, and have the pads checked if it speaks only when you squeeze the keys."
    exercise:
      kind: longTone
      note: "Bb3"
      durationSec: 12
      dynamic: p
  - id: saxophone-scoops-falls-and-growls
    instrument: saxophone
    title: "Scoops, falls and growls"
    level: advanced
    category: technique
    order: 14
    videoPath: saxophone/scoops-falls-and-growls.mp4
    thumbPath: saxophone/scoops-falls-and-growls.jpg
    description: "A scoop starts under the pitch with a lowered jaw and tongue, and a fall drops away with the voicing while the fingers run down. For a growl, hum a different pitch as you play. Each is most effective when the notes around it are played cleanly."
    practiceSteps:
      - "Scoop into B5, reaching the true pitch by the beat."
      - "Fall from D6, fading so that no final note is heard."
      - "Hum gently through a G5 for a few seconds, stopping if your throat feels strained."
  - id: saxophone-debussys-rapsodie
    instrument: saxophone
    title: "Debussy's Rapsodie"
    level: advanced
    category: repertoire
    order: 15
    videoPath: saxophone/debussys-rapsodie.mp4
    thumbPath: saxophone/debussys-rapsodie.jpg
    description: "Debussy's Rapsodie for alto saxophone and orchestra was commissioned by the Boston amateur Elise Hall and published in 1919. The solo lines sound improvised and carry a Spanish colour, yet their rhythms are exactly notated. Editions give the saxophone very different amounts to play, so check which one your pianist has."
    practiceSteps:
      - "Tap the changes between duplets and triplets in the first solo."
      - "Play it with a metronome, then without, keeping the same proportions."
      - "Mark where you lead and where you should melt into the accompaniment."
  - id: saxophone-hearing-chords-through-guide-tones
    instrument: saxophone
    title: "Hearing chords through guide tones"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: saxophone/hearing-chords-through-guide-tones.mp4
    thumbPath: saxophone/hearing-chords-through-guide-tones.jpg
    description: "The third and seventh of a chord say most about its sound. In D minor 7, G7 and C major 7, one line runs F, F, E and another runs C, B, B. Aim for these notes at the chord changes and an improvised line will make sense even with no accompaniment."
    practiceSteps:
      - "Play the arpeggios of the three chords, then each guide-tone line in long notes."
      - "Improvise four bars that land on B at the G7 and E at the C major 7."
      - "Move the exercise to D major and to F major."
    exercise:
      kind: scale
      key: "C"
      mode: major
      octaves: 2
      tempo: 104
      noteValue: eighth
  - id: saxophone-double-tonguing-with-a-reed
    instrument: saxophone
    title: "Double tonguing with a reed"
    level: advanced
    category: technique
    order: 17
    videoPath: saxophone/double-tonguing-with-a-reed.mp4
    thumbPath: saxophone/double-tonguing-with-a-reed.jpg
    description: 'When single tonguing reaches its limit, alternate "dee" on the reed with "gee" against the roof of the mouth. The back stroke disturbs your voicing, so keep it light and far forward. It is easiest in the middle of the range and hardest on the palm keys.'
    practiceSteps:
      - 'Play B4 with only "gee" until the pitch stops dipping.'
      - "Alternate the syllables in bursts of five notes on one pitch."
      - "Take them through A major, checking that fingers and tongue stay together."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 1
      tempo: 144
      noteValue: eighth
  - id: saxophone-demerssemans-fantaisie
    instrument: saxophone
    title: "Demersseman's Fantaisie"
    level: advanced
    category: repertoire
    order: 18
    videoPath: saxophone/demerssemans-fantaisie.mp4
    thumbPath: saxophone/demerssemans-fantaisie.jpg
    description: "Jules Demersseman wrote his Fantaisie sur un thème original in the 1860s, when Adolphe Sax himself was publishing music for his new instrument. It sets operatic melody beside brilliant passagework. Though written for alto, it teaches any saxophonist to pace a cadenza and keep some speed in reserve."
    practiceSteps:
      - "Divide a cadenza into gestures, starting each broadly and letting it gather pace."
      - "Set the final section's tempo from the hardest bar that you can play cleanly."
      - "Perform it without stopping, then spend your next session on the joins."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 2
      tempo: 120
      noteValue: eighth
  - id: saxophone-playing-in-a-saxophone-quartet
    instrument: saxophone
    title: "Playing in a saxophone quartet"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: saxophone/playing-in-a-saxophone-quartet.mp4
    thumbPath: saxophone/playing-in-a-saxophone-quartet.jpg
    description: "Soprano and tenor are in B♭ while alto and baritone are in E♭, so a quartet rehearses best by naming concert pitches. A unison may put one player on a sharp note and another on a flat one. Build each chord from its root, add the fifth, and place a major third about 14 cents below the tuner's centre."
    practiceSteps:
      - "Work out your written notes for a concert B♭ major chord."
      - "Hold each against a concert B♭ drone, adjusting until the beating stops, and start with written G, which is in the chord on every saxophone."
      - "Practise leading an entry with a breath in tempo and ending it with a small nod."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 16
      dynamic: mp
  - id: saxophone-wide-slurs-and-the-two-octave-vents
    instrument: saxophone
    title: "Wide slurs and the two octave vents"
    level: advanced
    category: technique
    order: 20
    videoPath: saxophone/wide-slurs-and-the-two-octave-vents.mp4
    thumbPath: saxophone/wide-slurs-and-the-two-octave-vents.jpg
    description: "One thumb key works two vents: the body vent from D5 to G♯5, and the neck vent from A5 up. Slurs that change vent can catch if the left ring finger is late, and downward octaves tend to hang on the top note. Voice the note you are going to just before the fingers move."
    practiceSteps:
      - "Slur D5 to A5 and back, watching the neck vent open and close."
      - "Slur octaves down from G5, F5, E5 and D5 without dropping your jaw."
      - "Play two octaves of B major, then slur from its keynote to each other note in turn."
    exercise:
      kind: scale
      key: "B"
      mode: major
      octaves: 2
      tempo: 84
      noteValue: eighth
  - id: saxophone-singelees-first-saxophone-quartet
    instrument: saxophone
    title: "Singelée's first saxophone quartet"
    level: advanced
    category: repertoire
    order: 21
    videoPath: saxophone/singelees-first-saxophone-quartet.mp4
    thumbPath: saxophone/singelees-first-saxophone-quartet.jpg
    description: "Jean-Baptiste Singelée, a friend of Adolphe Sax, wrote his Premier quatuor in 1857, making it one of the earliest saxophone quartets. It has a part for soprano, alto, tenor and baritone, and passes operatic tunes between them. Good chamber playing means knowing at every moment who has the melody."
    practiceSteps:
      - "Follow the score and mark your part as melody, answer or accompaniment."
      - "Practise the accompanying figures a dynamic softer than the tune, with matched note lengths."
      - "Play the first movement with friends or a recording, handing over each phrase at the volume the next player needs."
