# Model-written lesson text, not reviewed by a teacher.
lessons:
  - id: trombone-slide-lock-grip-and-balance
    instrument: trombone
    title: "Slide lock, grip and balance"
    level: beginner
    category: fundamentals
    order: 1
    videoPath: trombone/slide-lock-grip-and-balance.mp4
    thumbPath: trombone/slide-lock-grip-and-balance.jpg
    description: "Your left hand carries the whole trombone so that your right is free to move the slide. Even a small dent can make the slide stick, so lock it whenever you are not playing. Check that there is clear space in front of you before you unlock it."
    practiceSteps:
      - "With the slide locked, join it to the bell section at about a right angle and tighten the nut."
      - "Support the braces with your left hand, resting the bell tube near your shoulder."
      - "Hold the slide brace between your right thumb and two fingertips."
  - id: trombone-first-position-first-sound
    instrument: trombone
    title: "First position, first sound"
    level: beginner
    category: technique
    order: 2
    videoPath: trombone/first-position-first-sound.mp4
    thumbPath: trombone/first-position-first-sound.jpg
    description: 'First position means that the slide is all the way in. Bring your lips together as if saying "m", then blow so that they buzz. Aim for the F on the fourth line; if a lower note comes out, it is B♭, and slightly faster air will lift it.'
    practiceSteps:
      - "Buzz a steady note on the mouthpiece with your cheeks in."
      - "Twist the mouthpiece gently into the trombone without tapping it."
      - "Listen to F and play it for four seconds, three times."
    exercise:
      kind: longTone
      note: "F3"
      durationSec: 4
      dynamic: mf
  - id: trombone-mary-had-a-little-lamb-on-a-g-f
    instrument: trombone
    title: "Mary Had a Little Lamb on A, G, F"
    level: beginner
    category: repertoire
    order: 3
    videoPath: trombone/mary-had-a-little-lamb-on-a-g-f.mp4
    thumbPath: trombone/mary-had-a-little-lamb-on-a-g-f.jpg
    description: "This tune steps down from A in second position, through G in fourth, to F in first. Second is a short way out from first, and fourth puts the slide brace a little beyond the bell. G and A are higher than F even though the slide goes out, so buzz a little higher for them."
    practiceSteps:
      - "Sing the opening while moving the slide silently: 2, 4, 1, 4, 2, 2, 2."
      - 'Play the first three bars slowly, whispering "tah" to start each note.'
      - "Play the whole song, staying on A where the tune would jump higher."
  - id: trombone-third-and-fourth-without-the-bell
    instrument: trombone
    title: "Third and fourth without the bell"
    level: beginner
    category: fundamentals
    order: 4
    videoPath: trombone/third-and-fourth-without-the-bell.mp4
    thumbPath: trombone/third-and-fourth-without-the-bell.jpg
    description: "E♭ is in third position, with the slide brace just short of the bell, and the D below it is in fourth. It is tempting to reach out a finger and feel for the bell, but that slows you down and varies between trombones. Let your arm learn the distance and your ear check it."
    practiceSteps:
      - "Play F, E♭, D and back, keeping all your fingers by the brace."
      - "Close your eyes, move from F to E♭ and then check with a tuner."
      - "Hold D, nudging the slide out if it is sharp and in if it is flat."
    exercise:
      kind: longTone
      note: "D3"
      durationSec: 5
      dynamic: mf
  - id: trombone-reaching-sixth-position-for-c
    instrument: trombone
    title: "Reaching sixth position for C"
    level: beginner
    category: technique
    order: 5
    videoPath: trombone/reaching-sixth-position-for-c.mp4
    thumbPath: trombone/reaching-sixth-position-for-c.jpg
    description: "Second-space C is in sixth position, close to a full arm's length for many players. Let your shoulder and wrist extend, and never let go of the brace. If you cannot reach yet, go as far as is comfortable, or use first position with the trigger if you have one."
    practiceSteps:
      - "Glide from D in fourth out to C and listen for where it matches a keyboard."
      - "Play D, C, then low B♭ in first, stopping the sound while you move."
      - "Hold C and check that the slide is far enough out."
    exercise:
      kind: longTone
      note: "C3"
      durationSec: 5
      dynamic: mf
  - id: trombone-jingle-bells-from-first-to-sixth
    instrument: trombone
    title: "Jingle Bells from first to sixth"
    level: beginner
    category: repertoire
    order: 6
    videoPath: trombone/jingle-bells-from-first-to-sixth.mp4
    thumbPath: trombone/jingle-bells-from-first-to-sixth.jpg
    description: 'The chorus starts on D and uses the five notes from low B♭ to F. On the words "jingle all the way", the slide goes 4, 1, 1, 6, 4. Move early and quickly, and keep the bell still while your arm travels.'
    practiceSteps:
      - "Play the repeated Ds with a clear tongue on one breath."
      - "Loop D, F, B♭, C, D slowly until the long reach is reliable."
      - "Play the chorus no faster than you can manage that bar."
  - id: trombone-keep-blowing-while-the-slide-moves
    instrument: trombone
    title: "Keep blowing while the slide moves"
    level: beginner
    category: fundamentals
    order: 7
    videoPath: trombone/keep-blowing-while-the-slide-moves.mp4
    thumbPath: trombone/keep-blowing-while-the-slide-moves.jpg
    description: "Beginners often stop their air every time the slide moves, which makes the music sound chopped. A glissando cures this, because it only works if the air keeps going. Enjoy the smear and notice how steady your breath feels."
    practiceSteps:
      - "Take a deep, quiet breath and slide from F in first to C in sixth and back."
      - "Repeat, keeping the volume the same all the way out."
      - "Use that unbroken air for a long low B♭."
    exercise:
      kind: longTone
      note: "Bb2"
      durationSec: 6
      dynamic: mf
  - id: trombone-tongue-and-slide-arrive-together
    instrument: trombone
    title: "Tongue and slide arrive together"
    level: beginner
    category: technique
    order: 8
    videoPath: trombone/tongue-and-slide-arrive-together.mp4
    thumbPath: trombone/tongue-and-slide-arrive-together.jpg
    description: "A smear between tongued notes means that the slide was still travelling when the note began. Stay in position for the whole of each note, then move in an instant. Your tongue and your wrist should feel like one action."
    practiceSteps:
      - 'Say "tah" as you move silently between first and third on a steady beat.'
      - "Play F, E♭, D, C in half notes and listen for scoops."
      - "Play the same notes as quarter notes, going down and up."
  - id: trombone-go-tell-aunt-rhody-cleanly
    instrument: trombone
    title: "Go Tell Aunt Rhody, cleanly"
    level: beginner
    category: repertoire
    order: 9
    videoPath: trombone/go-tell-aunt-rhody-cleanly.mp4
    thumbPath: trombone/go-tell-aunt-rhody-cleanly.jpg
    description: "Starting on D, this folk song moves mostly by step, with several trips between C and low B♭. That is the longest journey you know, from sixth to first. Slow the arm at the last moment so that the slide does not bang against your lips."
    practiceSteps:
      - "Play C, B♭, C, B♭ with a soft landing in first."
      - "Play the opening D, D, C, B♭, B♭ in rhythm."
      - "Record the song and listen for any sliding between notes."
  - id: trombone-looking-after-the-slide
    instrument: trombone
    title: "Looking after the slide"
    level: beginner
    category: fundamentals
    order: 10
    videoPath: trombone/looking-after-the-slide.mp4
    thumbPath: trombone/looking-after-the-slide.jpg
    description: "A good slide moves with almost no effort from your fingers. Old lubricant collects dirt, so wipe it off before adding more. The thicker ends of the inner tubes, called the stockings, are where it is needed most."
    practiceSteps:
      - "With an adult's help if you need it, remove the outer slide and wipe the inner tubes with a soft cloth."
      - "Add a little slide lubricant to the stockings, refit the slide and mist with water if the label says so."
      - "Empty the water key, lock the slide and put the trombone in its case."
  - id: trombone-the-b-flat-scale-position-by-position
    instrument: trombone
    title: "The B♭ scale, position by position"
    level: beginner
    category: technique
    order: 11
    videoPath: trombone/the-b-flat-scale-position-by-position.mp4
    thumbPath: trombone/the-b-flat-scale-position-by-position.jpg
    description: "From low B♭ the positions are 1, 6, 4, 3, 1, 4, 2, 1. The new note is the B♭ on top of the staff, which needs quicker air than the two other notes you know in first. D and G share fourth position, so hear which one you want."
    practiceSteps:
      - "Chant the note names while you move the slide."
      - "Play F, G, A, B♭ until the top note comes without pushing."
      - "Play the whole scale up and down with a breath every four notes."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: trombone-london-bridge-on-the-beat
    instrument: trombone
    title: "London Bridge on the beat"
    level: beginner
    category: repertoire
    order: 12
    videoPath: trombone/london-bridge-on-the-beat.mp4
    thumbPath: trombone/london-bridge-on-the-beat.jpg
    description: "Begin on F and the tune runs F, G, F, E♭, D, E♭, F. Its first note is dotted, so the G is short and the slide has to go out and back smartly. Count carefully so that the slide follows the rhythm rather than setting it."
    practiceSteps:
      - 'Clap the dotted opening while counting "1 and 2 and".'
      - "Play F, G, F in that rhythm five times."
      - "Play the song, preparing for the last skips from C to F and D to B♭."
  - id: trombone-three-notes-in-one-position
    instrument: trombone
    title: "Three notes in one position"
    level: beginner
    category: fundamentals
    order: 13
    videoPath: trombone/three-notes-in-one-position.mp4
    thumbPath: trombone/three-notes-in-one-position.jpg
    description: 'Low B♭, F and upper B♭ all live in first position, and each other position has a similar family. Moving between them without the tongue is called a lip slur. Think "ah" for lower notes and "ee" for higher ones, with your head still.'
    practiceSteps:
      - "Slur F, low B♭, F in first, then the same shape in second and third."
      - "Slur from F up to B♭ and back."
      - "Hold the upper B♭ with as little mouthpiece pressure as you can."
    exercise:
      kind: longTone
      note: "Bb3"
      durationSec: 6
      dynamic: mf
  - id: trombone-fifth-position-and-a-flat-major
    instrument: trombone
    title: "Fifth position and A♭ major"
    level: beginner
    category: technique
    order: 14
    videoPath: trombone/fifth-position-and-a-flat-major.mp4
    thumbPath: trombone/fifth-position-and-a-flat-major.jpg
    description: "Fifth position has no landmark, so it is the one most often out of tune. It lies about halfway between fourth and sixth, and gives you D♭. Both A♭s in this scale are in third."
    practiceSteps:
      - "Play D, D♭, C and listen for two equal half steps."
      - "Jump from E♭ to D♭ and check the pitch each time."
      - "Play A♭ major using positions 3, 1, 6, 5, 3, 1, 4, 3."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: trombone-tailgate-smears-for-the-saints
    instrument: trombone
    title: "Tailgate smears for The Saints"
    level: beginner
    category: repertoire
    order: 15
    videoPath: trombone/tailgate-smears-for-the-saints.mp4
    thumbPath: trombone/tailgate-smears-for-the-saints.jpg
    description: "New Orleans trombonists answered the tune with big slides, a style known as tailgate. When the Saints Go Marching In leaves a long note after each short phrase, which is your space to answer. A smear sounds best when it ends exactly on a beat."
    practiceSteps:
      - "Play the tune beginning B♭, D, E♭, F."
      - "Practise a smear from D in fourth up to F in first, landing on a click."
      - "Play the tune again, shortening each long F to make room for your smear."
  - id: trombone-your-slide-is-a-tuner
    instrument: trombone
    title: "Your slide is a tuner"
    level: beginner
    category: fundamentals
    order: 16
    videoPath: trombone/your-slide-is-a-tuner.mp4
    thumbPath: trombone/your-slide-is-a-tuner.jpg
    description: "A trombone can play every note perfectly in tune, provided you listen. Set the tuning slide at the back of the bell section once you are warm, then make all other corrections with your hand. Moving the slide is better than bending with the lips, which dulls the tone."
    practiceSteps:
      - "Warm up and tune the B♭ on top of the staff."
      - "Play G, move a little either side of fourth and return to the best spot."
      - "Hold top-line A and find your true second position."
    exercise:
      kind: longTone
      note: "A3"
      durationSec: 8
      dynamic: mf
  - id: trombone-legato-with-a-soft-dah
    instrument: trombone
    title: 'Legato with a soft "dah"'
    level: beginner
    category: technique
    order: 17
    videoPath: trombone/legato-with-a-soft-dah.mp4
    thumbPath: trombone/legato-with-a-soft-dah.jpg
    description: 'Other instruments can slur without the tongue, but on trombone that often makes a glissando. A very soft "dah" hides the slide change while the air carries on. Slow music needs just as quick a slide as fast music.'
    practiceSteps:
      - "Play four joined Fs, barely brushing each with the tongue."
      - "Use the same stroke on F, E♭, D, E♭, F."
      - "Play B♭ major with no gaps and no smears."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 1
      tempo: 52
      noteValue: quarter
  - id: trombone-aura-lee-with-a-legato-tongue
    instrument: trombone
    title: "Aura Lee with a legato tongue"
    level: beginner
    category: repertoire
    order: 18
    videoPath: trombone/aura-lee-with-a-legato-tongue.mp4
    thumbPath: trombone/aura-lee-with-a-legato-tongue.jpg
    description: "This old American song begins F, B♭, A, B♭, C, G, C. The new note is middle C, in third position on the ledger line above the staff. Let the melody flow as if you were singing the words on one breath."
    practiceSteps:
      - "Step up A, B♭, C with faster air for the C."
      - 'Play the first four bars on "dah", taking care over the drop to G.'
      - "Hold middle C, then play the phrase again with that tone."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 5
      dynamic: mf
  - id: trombone-warm-low-notes-a-a-flat-and-g
    instrument: trombone
    title: "Warm low notes: A, A♭ and G"
    level: beginner
    category: fundamentals
    order: 19
    videoPath: trombone/warm-low-notes-a-a-flat-and-g.mp4
    thumbPath: trombone/warm-low-notes-a-a-flat-and-g.jpg
    description: "Under low B♭ you will find A in second, A♭ in third and G in fourth. Lower your jaw and blow as though misting a window. If the note jumps upwards, your lips are probably too tight in the middle."
    practiceSteps:
      - "Glide from low B♭ out to G without losing the buzz."
      - 'Tongue each of the four notes with a round "toh".'
      - "Hold bottom-line G, keeping it as strong as the B♭."
    exercise:
      kind: longTone
      note: "G2"
      durationSec: 6
      dynamic: mf
  - id: trombone-g-minor-with-a-loose-wrist
    instrument: trombone
    title: "G minor with a loose wrist"
    level: beginner
    category: technique
    order: 20
    videoPath: trombone/g-minor-with-a-loose-wrist.mp4
    thumbPath: trombone/g-minor-with-a-loose-wrist.jpg
    description: "G natural minor has the same notes as B♭ major, but it starts in fourth position. In eighth notes a stiff arm will shake the mouthpiece. Use your fingers and wrist for the short moves and your elbow for the long ones."
    practiceSteps:
      - "Rock between third and fourth using mainly your wrist."
      - "Play G, A, B♭, C, D slowly and watch in a mirror for a bouncing bell."
      - "Play the scale in eighth notes with a light grip."
    exercise:
      kind: scale
      key: "G"
      mode: naturalMinor
      octaves: 1
      tempo: 56
      noteValue: eighth
  - id: trombone-joy-to-the-world-down-the-scale
    instrument: trombone
    title: "Joy to the World down the scale"
    level: beginner
    category: repertoire
    order: 21
    videoPath: trombone/joy-to-the-world-down-the-scale.mp4
    thumbPath: trombone/joy-to-the-world-down-the-scale.jpg
    description: "The first line of this carol is simply a major scale coming down, so start on the B♭ on top of the staff. The rhythm is what turns it into a tune. Play it boldly, with clear starts and a tone that stays round."
    practiceSteps:
      - "Clap the rhythm of the first line, holding the dotted notes fully."
      - "Play it with the short notes as clean as the long ones."
      - "Play the whole carol, contrasting the bold opening with a softer middle."
  - id: trombone-seventh-position-b-and-low-e
    instrument: trombone
    title: "Seventh position: B and low E"
    level: intermediate
    category: fundamentals
    order: 1
    videoPath: trombone/seventh-position-b-and-low-e.mp4
    thumbPath: trombone/seventh-position-b-and-low-e.jpg
    description: "Seventh position is at the very end of the slide, where the stockings show. It gives second-line B and the E below the staff, and both are sharp if you fall short. With an F attachment, you can play them in a long second position with the trigger."
    practiceSteps:
      - "Move from C in sixth to B in seventh, keeping hold of the brace."
      - "Do the same from low F to E, reaching only as far as is comfortable."
      - "Hold the B and check that it is low enough."
    exercise:
      kind: longTone
      note: "B2"
      durationSec: 8
      dynamic: mf
  - id: trombone-f-in-sixth-b-flat-in-fifth
    instrument: trombone
    title: "F in sixth, B♭ in fifth"
    level: intermediate
    category: technique
    order: 2
    videoPath: trombone/f-in-sixth-b-flat-in-fifth.mp4
    thumbPath: trombone/f-in-sixth-b-flat-in-fifth.jpg
    description: "Alternate positions save long journeys. Fourth-line F also sits in sixth, next to C, and the B♭ above it can be played in a slightly adjusted fifth. An alternate is ready to use when a listener cannot tell it from the usual note."
    practiceSteps:
      - "Alternate F in first and sixth until pitch and tone match."
      - "Play C, F, C, F without moving the slide."
      - "Play G♭ in fifth, A♭ and B♭, taking the B♭ in first and then in fifth, and compare."
    exercise:
      kind: longTone
      note: "F3"
      durationSec: 8
      dynamic: mf
  - id: trombone-swing-low-sweet-chariot
    instrument: trombone
    title: "Swing Low, Sweet Chariot"
    level: intermediate
    category: repertoire
    order: 3
    videoPath: trombone/swing-low-sweet-chariot.mp4
    thumbPath: trombone/swing-low-sweet-chariot.jpg
    description: "In B♭ major this spiritual begins D, B♭, D, B♭ above the staff, with the D in first position. That D tends to be flat and the slide cannot come in further, so lift it with the air. Keep the falling notes relaxed and unhurried."
    practiceSteps:
      - "Slur between the B♭ and the D above it without moving the slide."
      - "Play the refrain with a legato tongue wherever the slide moves, finding its top note, high F, in first."
      - "Hold the D and bring it up to pitch."
    exercise:
      kind: longTone
      note: "D4"
      durationSec: 8
      dynamic: mp
  - id: trombone-each-partial-has-its-own-positions
    instrument: trombone
    title: "Each partial has its own positions"
    level: intermediate
    category: fundamentals
    order: 4
    videoPath: trombone/each-partial-has-its-own-positions.mp4
    thumbPath: trombone/each-partial-has-its-own-positions.jpg
    description: "The notes available in one position are called partials, and they are not all in tune with each other. The F above the staff is sharp in first, so it needs the slide a little way out. Its neighbours, E in second and E♭ in third, need the same small extension."
    practiceSteps:
      - "Compare third position for middle C and the E♭ above it with a tuner."
      - "Play F, E and E♭, lengthening each position until it is true."
      - "Start high F with the correction already made."
    exercise:
      kind: longTone
      note: "F4"
      durationSec: 8
      dynamic: mf
  - id: trombone-natural-slurs-in-e-flat-major
    instrument: trombone
    title: "Natural slurs in E♭ major"
    level: intermediate
    category: technique
    order: 5
    videoPath: trombone/natural-slurs-in-e-flat-major.mp4
    thumbPath: trombone/natural-slurs-in-e-flat-major.jpg
    description: 'When a slur crosses from one partial to another, you can often leave out the tongue. Going up while the slide goes out, as from F to G, is always clean. When both notes are on one partial, as with G to A♭, you still need "dah".'
    practiceSteps:
      - "Play E♭ major with no tongue and note which steps smear."
      - "Add the soft tongue to those steps alone."
      - "Repeat until the natural and tongued slurs sound alike."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 66
      noteValue: quarter
  - id: trombone-shenandoah-in-long-phrases
    instrument: trombone
    title: "Shenandoah in long phrases"
    level: intermediate
    category: repertoire
    order: 6
    videoPath: trombone/shenandoah-in-long-phrases.mp4
    thumbPath: trombone/shenandoah-in-long-phrases.jpg
    description: "This river song needs you to keep a line alive through long notes and wide steps. Play it in E♭ major, starting on low B♭, so that the top note is the E♭ above the staff. Use natural slurs where they are available, and leave each slide movement as late as you can."
    practiceSteps:
      - "Mark which slurs in the first phrase need the tongue."
      - "Play that phrase as one big glissando to feel the air flowing."
      - "Clean up the slide and tongue without changing how you blow."
  - id: trombone-flexibility-through-seven-positions
    instrument: trombone
    title: "Flexibility through seven positions"
    level: intermediate
    category: fundamentals
    order: 7
    videoPath: trombone/flexibility-through-seven-positions.mp4
    thumbPath: trombone/flexibility-through-seven-positions.jpg
    description: "Lip slurs get harder as the slide goes out, because there is more tubing to keep vibrating. Taking one pattern through every position shows where your air eases off. Even rhythm matters more than speed."
    practiceSteps:
      - "Slur B♭, F, B♭, D and back down in first position."
      - "Repeat one position further out each time, as far as you can reach."
      - "Return from the outer positions inwards in eighth notes, blowing through the downward slurs."
  - id: trombone-chromatic-scales-in-one-sweep
    instrument: trombone
    title: "Chromatic scales in one sweep"
    level: intermediate
    category: technique
    order: 8
    videoPath: trombone/chromatic-scales-in-one-sweep.mp4
    thumbPath: trombone/chromatic-scales-in-one-sweep.jpg
    description: "On a chromatic scale the slide comes in one position at a time, then jumps out to begin the next partial. The positions get slightly further apart as you go out. At speed, keep the slide gliding and let the tongue catch each note as it passes."
    practiceSteps:
      - "Play from B in seventh up to F in first, checking each note."
      - "Continue with G♭ in fifth up to B♭ in first."
      - "Join both sweeps, taking care over the two jumps outwards."
    exercise:
      kind: scale
      key: "Bb"
      mode: chromatic
      octaves: 1
      tempo: 66
      noteValue: eighth
  - id: trombone-sousas-stars-and-stripes-forever
    instrument: trombone
    title: "Sousa's Stars and Stripes Forever"
    level: intermediate
    category: repertoire
    order: 9
    videoPath: trombone/sousas-stars-and-stripes-forever.mp4
    thumbPath: trombone/sousas-stars-and-stripes-forever.jpg
    description: "In the break strain of this march, the low brass charge downwards while the rest of the band answers. The notes must be short, equal and exactly in tune, even at fortissimo. Accuracy with the slide will sound more powerful than extra force."
    practiceSteps:
      - "Write the positions over the chromatic notes in the break strain."
      - "Play it slowly and softly with a space after every note."
      - "Bring it towards march tempo, adding volume last."
  - id: trombone-low-f-and-the-f-attachment
    instrument: trombone
    title: "Low F and the F attachment"
    level: intermediate
    category: fundamentals
    order: 10
    videoPath: trombone/low-f-and-the-f-attachment.mp4
    thumbPath: trombone/low-f-and-the-f-attachment.jpg
    description: "Low F is in sixth position, or in first with the trigger on a trombone that has an F attachment. With the trigger down the tube is longer, so the positions spread out and only six fit on the slide. Either way, these notes need generous, slow air."
    practiceSteps:
      - "Walk down from low B♭ to F, keeping the tone broad."
      - "If you have a trigger, match its first-position C and low F to those in sixth."
      - "Hold low F using the option that you need most in band."
    exercise:
      kind: longTone
      note: "F2"
      durationSec: 10
      dynamic: mf
  - id: trombone-high-g-in-a-short-second
    instrument: trombone
    title: "High G in a short second"
    level: intermediate
    category: technique
    order: 11
    videoPath: trombone/high-g-in-a-short-second.mp4
    thumbPath: trombone/high-g-in-a-short-second.jpg
    description: "The G above high F belongs to a partial that is naturally flat. Play it in a second position pulled noticeably towards you, and shorten third for F♯ in the same way. The A♭ on that partial is too flat to use in first, so play it in third on the next partial."
    practiceSteps:
      - "Glide from G in ordinary second inwards until the tuner agrees."
      - "Alternate high F in a long first with G in a short second."
      - "Play two octaves of G major, remembering both short positions at the top."
    exercise:
      kind: scale
      key: "G"
      mode: major
      octaves: 2
      tempo: 66
      noteValue: quarter
  - id: trombone-wagners-pilgrims-chorus
    instrument: trombone
    title: "Wagner's Pilgrims' Chorus"
    level: intermediate
    category: repertoire
    order: 12
    videoPath: trombone/wagners-pilgrims-chorus.mp4
    thumbPath: trombone/wagners-pilgrims-chorus.jpg
    description: "In the Tannhäuser overture, the trombones proclaim the pilgrims' hymn through rushing strings. The sound should be noble and sustained, with no dip between notes. Its triplets need to fill the whole beat."
    practiceSteps:
      - "Count the theme in a slow three, speaking the triplets evenly."
      - "Play it at mezzo forte in a comfortable octave, breathing often and fully."
      - "Hold the B above the staff in fourth at forte, then match that strength on every note of the phrase."
    exercise:
      kind: longTone
      note: "B3"
      durationSec: 10
      dynamic: f
  - id: trombone-reading-tenor-clef
    instrument: trombone
    title: "Reading tenor clef"
    level: intermediate
    category: fundamentals
    order: 13
    videoPath: trombone/reading-tenor-clef.mp4
    thumbPath: trombone/reading-tenor-clef.jpg
    description: "Tenor clef puts middle C on the fourth line, which saves ledger lines in higher parts. The middle line is A and the top line is E. Learn those landmarks with their slide positions instead of converting every note from bass clef."
    practiceSteps:
      - "Write C major from second-space bass-clef C, then copy it into tenor clef."
      - "Play from the new copy, saying each name before you play it."
      - "Read D major in tenor clef, with F♯ in fifth and the upper C♯ in second."
    exercise:
      kind: scale
      key: "D"
      mode: major
      octaves: 1
      tempo: 72
      noteValue: quarter
  - id: trombone-swing-eighths-and-jazz-tonguing
    instrument: trombone
    title: "Swing eighths and jazz tonguing"
    level: intermediate
    category: technique
    order: 14
    videoPath: trombone/swing-eighths-and-jazz-tonguing.mp4
    thumbPath: trombone/swing-eighths-and-jazz-tonguing.jpg
    description: 'Swung eighth notes are long-short and smoothly joined, with a little weight on the offbeat. Use "doo-dah" for running notes and a fat "daht" for short ones. Making the rhythm too bouncy is the usual mistake.'
    practiceSteps:
      - 'Sing a scale on "doo-dah" with a click on beats two and four.'
      - "Play B♭ major in swing, keeping every note connected."
      - 'Invent two-bar phrases on B♭, D♭, E♭, F and A♭ that end with "daht".'
  - id: trombone-ragtime-slides-in-bill-bailey
    instrument: trombone
    title: "Ragtime slides in Bill Bailey"
    level: intermediate
    category: repertoire
    order: 15
    videoPath: trombone/ragtime-slides-in-bill-bailey.mp4
    thumbPath: trombone/ragtime-slides-in-bill-bailey.jpg
    description: "Hughie Cannon's ragtime song Bill Bailey, from 1902, leaves gaps that invite a trombone's roar. A true glissando must stay on one partial, so it can span no more than first to seventh position. Plan the starting position first, and spread the slide movement across the whole note."
    practiceSteps:
      - "Glide from F in sixth up to B♭ in first without a break."
      - "Repeat in tempo, growing louder towards the top."
      - "Sing the chorus in B♭ major and lead into its first bar with your roar."
  - id: trombone-a-big-sound-without-the-blare
    instrument: trombone
    title: "A big sound without the blare"
    level: intermediate
    category: fundamentals
    order: 16
    videoPath: trombone/a-big-sound-without-the-blare.mp4
    thumbPath: trombone/a-big-sound-without-the-blare.jpg
    description: "The trombone turns brassy easily, and a tight throat or hard tongue makes it happen too soon. Think of a wider stream of air as you get louder. Point the bell past the music stand and never towards someone's ear."
    practiceSteps:
      - 'Grow from piano to forte over eight beats on F, keeping an "oh" vowel.'
      - "Play four forte notes with the same gentle tongue that you use at mezzo forte."
      - "Hold a full B♭ and listen for a steady, golden tone."
    exercise:
      kind: longTone
      note: "Bb3"
      durationSec: 10
      dynamic: f
  - id: trombone-d-flat-major-in-the-outer-positions
    instrument: trombone
    title: "D♭ major in the outer positions"
    level: intermediate
    category: technique
    order: 17
    videoPath: trombone/d-flat-major-in-the-outer-positions.mp4
    thumbPath: trombone/d-flat-major-in-the-outer-positions.jpg
    description: "Flat keys keep the slide around fifth position, and darting back to first breaks the flow. In D♭ major, F in sixth sits next to G♭ in fifth. Choose positions that let the slide keep travelling in one direction."
    practiceSteps:
      - "Play the scale with positions 5, 3, 1, 5, 3, 1, 3, 2."
      - "Try F in sixth and B♭ in fifth, checking their tuning."
      - "Play it in eighth notes using whichever route is smoother for you."
    exercise:
      kind: scale
      key: "Db"
      mode: major
      octaves: 1
      tempo: 76
      noteValue: eighth
  - id: trombone-the-chorale-in-brahmss-first
    instrument: trombone
    title: "The chorale in Brahms's First"
    level: intermediate
    category: repertoire
    order: 18
    videoPath: trombone/the-chorale-in-brahmss-first.mp4
    thumbPath: trombone/the-chorale-in-brahmss-first.jpg
    description: "The trombones wait three movements before their first notes in this symphony, a soft chorale in the finale. The challenge is to begin together, in tune, on cold lips. Choose the second trombone part if the first lies too high."
    practiceSteps:
      - "Blow warm air silently through the trombone and hear your first note."
      - "Play the chorale with soft, definite starts and full-length notes."
      - "Rest for two minutes, then enter on a quiet middle C at the first try."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 10
      dynamic: p
  - id: trombone-playing-with-straight-and-cup-mutes
    instrument: trombone
    title: "Playing with straight and cup mutes"
    level: intermediate
    category: fundamentals
    order: 19
    videoPath: trombone/playing-with-straight-and-cup-mutes.mp4
    thumbPath: trombone/playing-with-straight-and-cup-mutes.jpg
    description: "A mute changes resistance and pitch as well as colour. Straight mutes often make you sharp and some cup mutes make you flat, so learn what yours does. Keep blowing fully, since the mute will take care of the volume."
    practiceSteps:
      - "Fit the mute with a gentle twist and check that it will not drop out."
      - "Play F open and muted, and note the slide correction."
      - "Practise putting the mute in and taking it out silently within four bars of rest."
  - id: trombone-quick-single-tonguing-in-f
    instrument: trombone
    title: "Quick single tonguing in F"
    level: intermediate
    category: technique
    order: 20
    videoPath: trombone/quick-single-tonguing-in-f.mp4
    thumbPath: trombone/quick-single-tonguing-in-f.jpg
    description: "A fast tongue makes a small movement and rides on continuous air. When scales fall apart, it is usually the slide that is late rather than the tongue. Short bursts let you practise the real speed without tiring."
    practiceSteps:
      - "Play five quick notes on one F, ending on the beat."
      - "Play the same burst on F, G, A, B♭, C, then from B♭ up to high F."
      - "Tongue two octaves of F major with a relaxed slide hand."
    exercise:
      kind: scale
      key: "F"
      mode: major
      octaves: 2
      tempo: 80
      noteValue: eighth
  - id: trombone-scarborough-fair-and-slide-vibrato
    instrument: trombone
    title: "Scarborough Fair and slide vibrato"
    level: intermediate
    category: repertoire
    order: 21
    videoPath: trombone/scarborough-fair-and-slide-vibrato.mp4
    thumbPath: trombone/scarborough-fair-and-slide-vibrato.jpg
    description: "Slide vibrato is a small, even movement either side of the true position. This modal folk song has long notes on which to try it. Start on the D in the staff, remember B natural, and begin each long note straight before warming it."
    practiceSteps:
      - "Hold G in fourth and rock the slide about a finger's width each way."
      - "Play the tune with no vibrato and good legato."
      - "Add vibrato only at phrase ends, keeping clear of the slide's stop in first position."
  - id: trombone-glissando-up-to-high-b-flat
    instrument: trombone
    title: "Glissando up to high B♭"
    level: advanced
    category: fundamentals
    order: 1
    videoPath: trombone/glissando-up-to-high-b-flat.mp4
    thumbPath: trombone/glissando-up-to-high-b-flat.jpg
    description: "A glissando lets you carry an easy note upwards without changing partial. High F in sixth position is on the same partial as high B♭ in first. Let the air speed up as the slide comes in, and resist pulling the mouthpiece towards you."
    practiceSteps:
      - "Find high F in sixth and glide slowly inwards as far as feels free."
      - "Rest for as long as you played, and stop if anything hurts."
      - "When the glide is easy, start high B♭ directly and hold it briefly."
    exercise:
      kind: longTone
      note: "Bb4"
      durationSec: 6
      dynamic: mf
  - id: trombone-double-tonguing-with-a-moving-slide
    instrument: trombone
    title: "Double tonguing with a moving slide"
    level: advanced
    category: technique
    order: 2
    videoPath: trombone/double-tonguing-with-a-moving-slide.mp4
    thumbPath: trombone/double-tonguing-with-a-moving-slide.jpg
    description: 'Alternating "tah" and "kah" soon makes the tongue faster than the arm. The slide can no longer stop at each note, so it must pass through the position just as the syllable sounds. Practise slowly enough to hear the pitch of every "kah".'
    practiceSteps:
      - 'Play a scale using "kah" alone.'
      - "Double tongue it with four notes per pitch, then two."
      - "Play one note per pitch, keeping the slide in fluid motion."
    exercise:
      kind: scale
      key: "Eb"
      mode: major
      octaves: 1
      tempo: 132
      noteValue: eighth
  - id: trombone-mozarts-tuba-mirum
    instrument: trombone
    title: "Mozart's Tuba mirum"
    level: advanced
    category: repertoire
    order: 3
    videoPath: trombone/mozarts-tuba-mirum.mp4
    thumbPath: trombone/mozarts-tuba-mirum.jpg
    description: "In Mozart's Requiem, the second trombone announces the last judgement and then accompanies the bass singer. The opening B♭ arpeggio is a proclamation, and what follows is lyrical. Keep the flowing eighth notes in time and soft enough for a voice to be heard."
    practiceSteps:
      - "Tune the opening B♭, F and D against a held B♭."
      - "Mark natural slurs and legato tonguing in the arpeggios that follow."
      - "Play the solo with one tempo for both characters."
    exercise:
      kind: scale
      key: "Bb"
      mode: major
      octaves: 2
      tempo: 72
      noteValue: eighth
  - id: trombone-alto-clef-for-orchestral-parts
    instrument: trombone
    title: "Alto clef for orchestral parts"
    level: advanced
    category: fundamentals
    order: 4
    videoPath: trombone/alto-clef-for-orchestral-parts.mp4
    thumbPath: trombone/alto-clef-for-orchestral-parts.jpg
    description: "Many first trombone parts were written for alto trombone and use a clef with middle C on the middle line. The bottom line is F and the top line is high G. The notes sound as written, so only your reading has to change."
    practiceSteps:
      - "Name and play the five lines: F, A, C, E and G."
      - "Read a slow viola melody, saying the first note of each bar aloud."
      - "Write the upper octave of A♭ major in alto clef, then play both octaves."
    exercise:
      kind: scale
      key: "Ab"
      mode: major
      octaves: 2
      tempo: 76
      noteValue: quarter
  - id: trombone-slide-routes-in-b-major
    instrument: trombone
    title: "Slide routes in B major"
    level: advanced
    category: technique
    order: 5
    videoPath: trombone/slide-routes-in-b-major.mp4
    thumbPath: trombone/slide-routes-in-b-major.jpg
    description: "Sharp keys take the slide away from the positions that band music favours. B major needs a true fifth for C♯ and F♯ in the staff, and a fourth for the B above it. Putting the A♯ below that B in fifth turns a long jump into a short step."
    practiceSteps:
      - "Play the scale with positions 7, 5, 3, 2, 5, 3, 1, 4."
      - "Move A♯ to fifth and match its pitch to the first-position note."
      - "Play it quickly, checking that low B is not sharp."
    exercise:
      kind: scale
      key: "B"
      mode: major
      octaves: 1
      tempo: 104
      noteValue: eighth
  - id: trombone-saint-saenss-organ-symphony
    instrument: trombone
    title: "Saint-Saëns's Organ Symphony"
    level: advanced
    category: repertoire
    order: 6
    videoPath: trombone/saint-saenss-organ-symphony.mp4
    thumbPath: trombone/saint-saenss-organ-symphony.jpg
    description: "In the Poco adagio, a trombone shares a quiet D♭ major melody with clarinet and horn. You are one colour in a blend, so any smear or accent stands out. Plan alternate positions to keep the slide movements short."
    practiceSteps:
      - "Play D♭ major at a very slow tempo with seamless legato."
      - "Pencil in positions and breaths for the whole melody."
      - "Play along with a recording, aiming to disappear into the unison."
    exercise:
      kind: scale
      key: "Db"
      mode: major
      octaves: 1
      tempo: 48
      noteValue: quarter
  - id: trombone-pedal-notes-and-the-trigger-range
    instrument: trombone
    title: "Pedal notes and the trigger range"
    level: advanced
    category: fundamentals
    order: 7
    videoPath: trombone/pedal-notes-and-the-trigger-range.mp4
    thumbPath: trombone/pedal-notes-and-the-trigger-range.jpg
    description: "Pedal B♭ lies an octave below low B♭ in first position, with A and A♭ beneath it in second and third. An F attachment fills most of the gap above the pedals, with E♭ near a long third and D near a short fifth. Find each by ear, since trigger positions vary."
    practiceSteps:
      - "Drop from low B♭ to the pedal with a loose centre to the lips."
      - "If you have a trigger, match low E♭ and D to the octave above."
      - "Hold low E in seventh, or a long second with the trigger, with the same open feel."
    exercise:
      kind: longTone
      note: "E2"
      durationSec: 12
      dynamic: f
  - id: trombone-slurring-against-the-grain
    instrument: trombone
    title: "Slurring against the grain"
    level: advanced
    category: technique
    order: 8
    videoPath: trombone/slurring-against-the-grain.mp4
    thumbPath: trombone/slurring-against-the-grain.jpg
    description: "When the slide moves out as the pitch rises, every note is on a new partial and no tongue is needed. Jazz players use this to play fast, clean runs with very little movement. The notes click into place as long as the air is continuous."
    practiceSteps:
      - "Slur B♭ in first, C in third and D in fourth, up and down."
      - "Add F in sixth above them, then try the pattern in triplets."
      - "Find another rising line that can be played with the slide only moving outwards."
  - id: trombone-rossinis-william-tell-storm
    instrument: trombone
    title: "Rossini's William Tell storm"
    level: advanced
    category: repertoire
    order: 9
    videoPath: trombone/rossinis-william-tell-storm.mp4
    thumbPath: trombone/rossinis-william-tell-storm.jpg
    description: "The storm in this overture sends the trombones through rapid, loud chromatic runs. They begin off the beat, so a late breath ruins the whole scale. Keep the arm light even though the music is violent."
    practiceSteps:
      - "Play a chromatic octave in even, marked eighth notes."
      - "Practise each run at half speed with its rest counted aloud."
      - "Raise the tempo at mezzo forte, then add the full dynamic."
    exercise:
      kind: scale
      key: "C"
      mode: chromatic
      octaves: 1
      tempo: 138
      noteValue: eighth
  - id: trombone-pure-chords-in-a-section-of-three
    instrument: trombone
    title: "Pure chords in a section of three"
    level: advanced
    category: fundamentals
    order: 10
    videoPath: trombone/pure-chords-in-a-section-of-three.mp4
    thumbPath: trombone/pure-chords-in-a-section-of-three.jpg
    description: "Three trombones can tune a chord so exactly that it seems to ring by itself. Above a steady root, the fifth sits a shade high and the major third about 14 cents below the tuner's centre. A minor third needs to be about 16 cents above it."
    practiceSteps:
      - "Sustain B♭ on a keyboard and slide D in fourth until the beating stops."
      - "Do the same with D♭ and notice which way you moved."
      - "Hold the root yourself, without drifting, for someone else to tune to."
    exercise:
      kind: longTone
      note: "Bb2"
      durationSec: 18
      dynamic: mp
  - id: trombone-triple-tonguing-on-arpeggios
    instrument: trombone
    title: "Triple tonguing on arpeggios"
    level: advanced
    category: technique
    order: 11
    videoPath: trombone/triple-tonguing-on-arpeggios.mp4
    thumbPath: trombone/triple-tonguing-on-arpeggios.jpg
    description: 'For quick triplets, use "tah-tah-kah" and keep all three notes the same length. Arpeggios add a change of partial, which is hardest when it falls on the "kah". Make sure that the lips can slur the shape before the tongue joins in.'
    practiceSteps:
      - "Play a triplet on each note of a B♭ major arpeggio."
      - "Slur B♭, D, F above the staff as repeated triplets."
      - "Triple tongue that shape, slowing down whenever the top note splits."
  - id: trombone-rimsky-korsakovs-concerto
    instrument: trombone
    title: "Rimsky-Korsakov's Concerto"
    level: advanced
    category: repertoire
    order: 12
    videoPath: trombone/rimsky-korsakovs-concerto.mp4
    thumbPath: trombone/rimsky-korsakovs-concerto.jpg
    description: "Written for trombone and military band, this concerto opens with rising triplet arpeggios in B♭ major. They should sound buoyant, with each group leading to the long note. The slow movement then asks for your best legato in a much flatter key."
    practiceSteps:
      - "Slur the opening arpeggios to centre every pitch."
      - "Tongue them in tempo without letting the first triplet start late."
      - "Prepare the slow movement with G♭ major, shown here as F♯ major, listening closely to fifth position."
    exercise:
      kind: scale
      key: "F#"
      mode: major
      octaves: 1
      tempo: 60
      noteValue: quarter
  - id: trombone-soft-high-entries-from-cold
    instrument: trombone
    title: "Soft high entries from cold"
    level: advanced
    category: fundamentals
    order: 13
    videoPath: trombone/soft-high-entries-from-cold.mp4
    thumbPath: trombone/soft-high-entries-from-cold.jpg
    description: "Orchestral trombonists often have to enter high and quietly after a long silence. The note speaks when the slide, the ear and the air are all ready before the tongue moves. Practise the wait as well as the note."
    practiceSteps:
      - "Set a short second position and imagine high G."
      - "Start it with the breath alone, then with the lightest tongue."
      - "Put the trombone down for a minute and play it once, very softly."
    exercise:
      kind: longTone
      note: "G4"
      durationSec: 10
      dynamic: pp
  - id: trombone-lip-trills-above-the-staff
    instrument: trombone
    title: "Lip trills above the staff"
    level: advanced
    category: technique
    order: 14
    videoPath: trombone/lip-trills-above-the-staff.mp4
    thumbPath: trombone/lip-trills-above-the-staff.jpg
    description: "Trombone trills are made between neighbouring partials, so they work best high up where those lie about a step apart. High F to G can be played around fourth position. Let a small flick of the tongue's arch drive the change."
    practiceSteps:
      - "Find a spot near fourth where high F and G both respond."
      - "Slur between them in eighth notes, triplets and sixteenth notes."
      - "Finish a two-beat trill on a clean held F, then rest."
  - id: trombone-the-solo-in-mahlers-third
    instrument: trombone
    title: "The solo in Mahler's Third"
    level: advanced
    category: repertoire
    order: 15
    videoPath: trombone/the-solo-in-mahlers-third.mp4
    thumbPath: trombone/the-solo-in-mahlers-third.jpg
    description: "The first movement gives the trombone a long speech, by turns commanding and grieving. Much of it is built from repeated notes, so rhythm and tone have to carry the meaning. The triplets should feel weighty but never vague."
    practiceSteps:
      - "Hold top-line A at fortissimo with a dark, level sound."
      - "Speak the first solo's rhythm while conducting the beat."
      - "Play it in short sections, with generous rests between the loud phrases."
    exercise:
      kind: longTone
      note: "A3"
      durationSec: 8
      dynamic: ff
  - id: trombone-jaw-vibrato-or-slide-vibrato
    instrument: trombone
    title: "Jaw vibrato or slide vibrato"
    level: advanced
    category: fundamentals
    order: 16
    videoPath: trombone/jaw-vibrato-or-slide-vibrato.mp4
    thumbPath: trombone/jaw-vibrato-or-slide-vibrato.jpg
    description: 'Jaw vibrato, made with a slight "yah-yah", suits most classical solos and works in any position. Slide vibrato has the shimmer of a dance-band ballad. Orchestral chords usually want neither, so you must be able to switch it off.'
    practiceSteps:
      - "Pulse the jaw on middle C three, four and then five times a beat at 60."
      - "Play one phrase with each kind of vibrato and compare recordings."
      - "Hold middle C perfectly straight."
    exercise:
      kind: longTone
      note: "C4"
      durationSec: 16
      dynamic: mp
  - id: trombone-plunger-growl-and-flutter
    instrument: trombone
    title: "Plunger, growl and flutter"
    level: advanced
    category: technique
    order: 17
    videoPath: trombone/plunger-growl-and-flutter.mp4
    thumbPath: trombone/plunger-growl-and-flutter.jpg
    description: 'A plunger held in the left hand opens and closes over the bell to make vowel sounds. Rest the heel of that hand on the rim so that it helps support the trombone. Add a rolled "r" for flutter tongue, or hum as you play for a growl.'
    practiceSteps:
      - "Using a clean plunger mute, practise opening and closing while seated."
      - 'Play "wah" on F, starting closed and opening after the note begins.'
      - "Make a two-bar blues phrase talk, adding flutter to just one note."
  - id: trombone-guilmants-morceau-symphonique
    instrument: trombone
    title: "Guilmant's Morceau symphonique"
    level: advanced
    category: repertoire
    order: 18
    videoPath: trombone/guilmants-morceau-symphonique.mp4
    thumbPath: trombone/guilmants-morceau-symphonique.jpg
    description: "This recital piece moves from a brooding opening in E♭ minor, through a cadenza, to a bright Allegro in E♭ major. The opening needs smooth travel around the outer positions. In the Allegro, keep the scales light so that they sparkle rather than shout."
    practiceSteps:
      - "Play E♭ harmonic minor, with G♭ in fifth and C♭ in fourth."
      - "Divide the cadenza into gestures and give each a destination."
      - "Practise the change into the Allegro until its tempo is the same every time."
    exercise:
      kind: scale
      key: "Eb"
      mode: harmonicMinor
      octaves: 1
      tempo: 72
      noteValue: eighth
  - id: trombone-wide-leaps-with-a-still-bell
    instrument: trombone
    title: "Wide leaps with a still bell"
    level: advanced
    category: fundamentals
    order: 19
    videoPath: trombone/wide-leaps-with-a-still-bell.mp4
    thumbPath: trombone/wide-leaps-with-a-still-bell.jpg
    description: "A leap goes wrong when the slide arm jolts the mouthpiece just as the lips are changing. Let the left hand keep the instrument quiet and the right do nothing but glide. Buzzing the interval first tells you whether the problem is in the ear or the arm."
    practiceSteps:
      - "Buzz octaves on the mouthpiece, then play them from low F, G and A."
      - "Leap two octaves from low A in second, watching the bell in a mirror."
      - "Fill in that leap with A major, keeping the same stillness."
    exercise:
      kind: scale
      key: "A"
      mode: major
      octaves: 2
      tempo: 92
      noteValue: eighth
  - id: trombone-doodle-tonguing-for-fast-lines
    instrument: trombone
    title: "Doodle tonguing for fast lines"
    level: advanced
    category: technique
    order: 20
    videoPath: trombone/doodle-tonguing-for-fast-lines.mp4
    thumbPath: trombone/doodle-tonguing-for-fast-lines.jpg
    description: 'Doodle tonguing is a soft kind of double tongue that suits quick jazz lines. Say "doo-dle" and notice that the second sound escapes round the sides of the tongue. It should be smooth rather than crisp, and it works best at a moderate volume.'
    practiceSteps:
      - 'Say "doo-dle" continuously while blowing on your hand.'
      - "Play it on the B♭ on top of the staff until both halves are equally clear."
      - "Take it through E♭ major in straight, connected eighth notes."
    exercise:
      kind: scale
      key: Eb
      mode: major
      octaves: 1
      tempo: 144
      noteValue: eighth
  - id: trombone-ravels-bolero-solo
    instrument: trombone
    title: "Ravel's Boléro solo"
    level: advanced
    category: repertoire
    order: 21
    videoPath: trombone/ravels-bolero-solo.mp4
    thumbPath: trombone/ravels-bolero-solo.jpg
    description: "The trombone's turn in Boléro begins on high B♭ after a long wait and climbs to the D♭ above. Ravel marks glissandos, so choose positions that keep each on one partial. The style is relaxed, but the rhythm must fit the side drum exactly."
    practiceSteps:
      - "Learn the solo an octave lower with a strict pulse."
      - "Work out the glissandos at pitch, a few notes at a time."
      - "Rehearse the first entry after a long silence, limiting yourself to a few tries a day."
    exercise:
      kind: longTone
      note: "Bb4"
      durationSec: 8
      dynamic: f
