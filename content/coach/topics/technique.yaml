topics:
  - id: first-sound
    title: making a first sound
    keywords: >-
      nosound, first sound, first note, make sound, only air, just air, make noise cant
    asks:
      - I can't get a sound out
      - Nothing comes out when I blow
      - How do I make my first note?
      - All I hear is air
      - It won't make any noise
      - I blow and blow and nothing happens
      - How do I blow into it?
      - It is silent when I blow

  - id: embouchure
    title: embouchure
    keywords: >-
      embouchure, chin, lip position, mouth shape, mouth position, lip shape, lip go, lip placement,
      mouthpiece placement, bite, aperture, much mouthpiece mouth, much reed mouth, teeth go, teeth
      touch, lip roll, smile, corner, teeth mouthpiece, off centre, tongue position, voicing, lip
      teeth, where mouthpiece lip, mouth do
    hints: >-
      lip, mouth, jaw, teeth
    asks:
      - What should my mouth be doing?
      - How do I form a good embouchure?
      - Where do my lips go?
      - How much should I take into my mouth?
      - I keep biting
      - Should my teeth touch?
      - My chin bunches up
      - I play off to one side, is that wrong?
      - How tight should my lips be?

  - id: tone
    title: tone
    keywords: >-
      airy, badtone, tone better, tone improve, tone good, sound fuller, sound warm, tone warm,
      sound dark, tone dark, sound rich, tone rich, sound bright, tone bright, sound beautiful,
      sound nicer, sound thin, tone thin, sound like animal, tone quality, sound quality, timbre,
      sound clear, tone clear, sound better, sound round, sound big, sound weak, tone weak, sound
      professional, sound mellow, sound bad, tone bad, sound good, tone full, resonance
    hints: >-
      tone, sound
    asks:
      - How do I get a better tone?
      - My sound is breathy and fuzzy
      - Why do I sound so thin?
      - I want a warm, rich sound
      - I sound like a dying animal
      - My tone is harsh and nasal
      - There is a hiss in my sound
      - It sounds muffled and stuffy
      - How do I sound more professional?
      - My playing sounds horrible

  - id: high-notes
    title: high notes
    keywords: >-
      highnote, range increase, range extend, range improve, range build, range expand, range more,
      range bigger, play higher, go higher, cant above, cant past, reach high, get higher, high
      notename, top notename, play high, range top, overtone, harmonics
    hints: >-
      high, range, octave
    asks:
      - How do I play higher?
      - I can't reach the top notes
      - How can I extend my range?
      - My upper register is thin and strained
      - High C won't come out
      - I can't get above the stave
      - The second octave keeps dropping down
      - My high notes sound shrill
      - I top out at G

  - id: low-notes
    title: low notes
    keywords: >-
      lownote, play lower, go lower, low notename, bottom notename, cant below, play low, get lower,
      range low
    hints: >-
      low, bottom, deep
    asks:
      - My low notes won't come out
      - How do I play lower?
      - The bottom notes are weak
      - How do I get pedal tones?
      - Low notes jump up an octave
      - My low register is wobbly and flabby
      - I can't get down to the deep notes

  - id: tuning
    title: playing in tune
    keywords: >-
      outoftune, intonation, tuner, intune, always sharp, always flat, am sharp, am flat, too sharp,
      too flat, tune instrument, tune up, how tune, push pull, playing flat, playing sharp, pitch
      improve, pitch better, tuning note, everything sharp, everything flat, highnote sharp,
      highnote flat, lownote sharp, lownote flat, pitch off, drone, tuning
    hints: >-
      sharp, flat, pitch, tune
    asks:
      - How do I tune my instrument?
      - I am always sharp
      - Why am I so flat?
      - How do I play in tune?
      - Which way do I move it if I am sharp?
      - How do I use a tuner?
      - My intonation is bad
      - What note should I tune to?
      - My teacher says I am under the pitch

  - id: tonguing
    title: tonguing
    keywords: >-
      tongue, articulation, staccato play, staccato short, staccato clean, attack, start note clean,
      tongue fast, tongue slow, separate note, start note, thud, beginning note
    hints: >-
      staccato, accent, crisp
    asks:
      - How do I tongue properly?
      - My tonguing is slow and heavy
      - How do I get a clean start to each note?
      - My articulation is muddy
      - How do I play crisp staccato?
      - Where does my tongue go?
      - My tongue and fingers don't line up
      - There is a thud at the beginning of my notes

  - id: double-tonguing
    title: double tonguing
    isDominant: true
    keywords: >-
      doubletongue, tuku, taka, ta ka, tu ku
    asks:
      - How do I learn double tonguing?
      - What is triple tonguing?
      - My ka syllable is weak
      - When do I need multiple tonguing?

  - id: slurs
    title: slurs and legato
    keywords: >-
      slur, legato play, legato better, legato smooth, flexibility, smooth between note, connect
      note, blip, smooth change, choppy, join note, smear between, smear stop
    hints: >-
      smooth, legato, bump, smear
    asks:
      - How do I slur smoothly?
      - My slurs have bumps in them
      - How do I practise lip slurs?
      - I get extra notes in between when I change
      - How do I improve flexibility?
      - My playing is choppy and I want it connected

  - id: cracked-notes
    title: squeaks and cracked notes
    keywords: >-
      squeak, crack note, split note, crack keep, miss note, partial, accuracy, wrong harmonic, chip
      note, frack, clam, croak, crack notename, crack entry, split entry, overshoot, wrong note
      come, wrong note finger right, note jump, crack highnote, wrong octave, hit right note,
      pitching
    hints: >-
      crack, split
    asks:
      - Why do I squeak?
      - My notes keep cracking
      - I split the first note of every entry
      - I hit the wrong partial
      - How do I improve my accuracy?
      - The wrong note comes out even with the right fingering
      - It screeches at random
      - There is a croak at the start of the note

  - id: register-break
    title: crossing the break
    isDominant: true
    keywords: >-
      cross break, over break, across break, the break, register change, register key, change
      register, between register, throat clarion, octave key change
    asks:
      - How do I get over the break?
      - Crossing the break is bumpy
      - There is a gap when I change register
      - Middle B won't come out after A
      - The change to the octave key is not smooth

  - id: posture
    title: posture and holding
    keywords: >-
      posture, hold instrument, how hold, holding, strap, harness, hand position, sit stand, slouch,
      heavy, thumb rest, balance instrument, grip, angle, elbow, sit, reach mouthpiece, wrist, small
      hand, slipping, where thumb, where hand
    hints: >-
      hold, stand, weight, thumb, arm, hand
    asks:
      - How do I hold it properly?
      - Should I sit or stand?
      - What is good posture?
      - It is too heavy for me
      - It keeps slipping
      - Where do my hands go?
      - How high should my strap be?
      - What angle should it be at?
      - My hands are too small

  - id: half-hole
    title: the half-hole
    isDominant: true
    keywords: >-
      halfhole
    asks:
      - How do I half-hole?
      - Which notes need the half hole?
      - How far should my first finger roll?

  - id: flicking
    title: flicking
    isDominant: true
    keywords: >-
      flick, venting, speaker key
    asks:
      - How do I flick?
      - Which keys do I flick?
      - Should I vent or flick?

  - id: crook
    title: the crook
    isDominant: true
    keywords: >-
      crook
    asks:
      - What do the crook numbers mean?
      - Should I get a new bocal?
      - How do I clean the crook?
      - My crook is bent

  - id: hand-position
    title: the hand in the bell
    keywords: >-
      hand bell, right hand, fist bell, hand inside, hand far
    asks:
      - Why do I put my hand in the bell?
      - How far in should my hand go?
      - What shape should my right hand be?

  - id: hand-stopping
    title: stopped notes
    isDominant: true
    keywords: >-
      stopped horn, hand stopping, stopped note, plus sign, gestopft, bouche, hand stop, play
      stopped, cross above note, stopping mute
    asks:
      - How do I play stopped?
      - What does a plus over a note mean?
      - My stopped notes are out of tune

  - id: fingerings
    title: fingerings and positions
    keywords: >-
      fingering, finger chart, alternate position, slide position, forked, bis, which valve, which
      key press, which finger, which button, position seventh, position sixth, position fifth,
      position third, position fourth, position remember, position learn, whisper key, pinky, little
      finger, side key, thumb notename key, which octave key, where position
    hints: >-
      position, finger
    asks:
      - How do I remember the fingerings?
      - When should I use alternate fingerings?
      - Where are the slide positions?
      - Which little finger should I use?
      - Which valves do I press?
      - Which B flat fingering is best?
      - I can't reach the far positions

  - id: warm-up
    title: warming up
    keywords: >-
      warmup, warm down, cool down, start session, before play first, begin practise
    asks:
      - How should I warm up?
      - Give me a warm-up routine
      - Do I need to warm up?
      - How long should a warm-up be?
      - What do I play first each day?
      - How do I warm down?

  - id: vibrato
    title: vibrato
    isDominant: true
    keywords: >-
      vibrato, vib, wavy sound singer, wobble purpose
    asks:
      - How do I learn vibrato?
      - When should I use vibrato?
      - My vibrato is too fast
      - How do players make that wavy sound on long notes?

  - id: trills
    title: trills and ornaments
    isDominant: true
    keywords: >-
      trill, ornament, grace note, mordent, appoggiatura, acciaccatura, tr
    asks:
      - How do I trill faster?
      - How do I play grace notes?
      - What does tr mean?
      - How do I do a lip trill?

  - id: effects
    title: special effects
    isDominant: true
    keywords: >-
      growl, flutter, glissando, gliss, bend note, scoop, multiphonic, subtone, extended technique,
      slap tongue, beatbox, flutter tongue, pitch bend, rhapsody blue, raspy rock, roll r
    asks:
      - How do I flutter tongue?
      - How do I get that raspy growl?
      - How do I do a glissando?
      - How can I bend notes?

  - id: long-tones
    title: long tones
    keywords: >-
      longtone, longtone why, longtone point, longtone boring, longtone how
    asks:
      - How do I practise long tones?
      - Why are long tones good for me?
      - How long should I hold each note?
      - What should I listen for in long notes?

  - id: pitch-drift
    title: notes that sag
    isDominant: true
    keywords: >-
      sag, drift, flat end, sharp end, pitch drop, fade end, die end, droop, longtone flat, longtone
      sharp, drop end, pitch fall, note fade, dip end, trail off, longtone drop, flat hold note,
      sink, peter out, flat longer hold
    asks:
      - My pitch drops at the end of notes
      - Long notes sag
      - The note dies away before I finish
      - Why do I drift flat when I hold a note?
      - My pitch creeps up while I hold it

  - id: wobble
    title: a wobbly note
    keywords: >-
      wobble, note steady, tone steady, sound shaky, note shaky, tone shaky, quiver, waver,
      unsteady, sound shake, note shake, stability, longtone shaky, longtone steady, unstable,
      steadier
    asks:
      - My notes wobble
      - How do I hold a note steady?
      - My sound shakes when I don't want it to
      - My tone quivers on long notes

  - id: breathing
    title: breathing
    keywords: >-
      breathe how, breath support, diaphragm, air support, breath deep, breath big, breathing
      exercise, lung, belly, breathe properly, breathe nose, more air, inhale, breath noisy, breath
      control, shoulder breathe, fast air, breath quick, breathe correct, gasp, support mean,
      breathe stomach
    hints: >-
      breath, breathe, air, support
    asks:
      - How should I breathe?
      - What is breath support?
      - How do I use my diaphragm?
      - Are there breathing exercises?
      - Should I breathe through my nose or mouth?
      - How do I increase my lung capacity?
      - My teacher says to use more air

  - id: breath-length
    title: running out of air
    keywords: >-
      outofbreath, long phrase, where breathe, one breath, hold note longer, breath last, air last,
      end phrase air, stale air, enough air, enough breath, when breathe, end phrase make, breathe
      every, breathe often, through phrase
    hints: >-
      phrase
    asks:
      - I run out of air
      - How do I get through long phrases?
      - Where should I breathe?
      - I can't hold a note for long
      - I need to breathe every bar
      - How do I make my breath last?

  - id: circular-breathing
    title: circular breathing
    isDominant: true
    keywords: >-
      circular, circular breathe, breathe while playing same time, without stopping breathe
    asks:
      - How do I circular breathe?
      - How do players breathe in while still playing?

  - id: puffed-cheeks
    title: puffed cheeks
    isDominant: true
    keywords: >-
      cheek, puff cheek
    asks:
      - My cheeks puff out
      - How do I stop my cheeks filling with air?
      - I look like a hamster when I play

  - id: tension
    title: tension
    keywords: >-
      tense, tension, throat tight, throat close, relax, shoulder tight, stiff finger, grunt, throat
      noise, throat open, clench, squeeze hard, death grip, shoulder up, neck tight
    hints: >-
      throat, tight, shoulder
    asks:
      - I get really tense when I play
      - My throat closes up
      - How do I relax?
      - I make a grunting noise in my throat
      - My shoulders creep up

  - id: endurance
    title: endurance
    keywords: >-
      endurance, tired, lip give out, mouth give out, lip dead, lip die, last longer, last rehearsal
      whole, air leak corner, air leak side, lip strength, lip strong, embouchure strong, lip shot,
      lip gone, lip jelly, cant play long, last whole, lip wear out, embouchure collapse, embouchure
      tired, embouchure give out, play longer, lip blown
    asks:
      - My lips get tired quickly
      - How do I build stamina?
      - I can't last a whole rehearsal
      - My face gives out near the end
      - Air escapes from my corners after a while
      - How do I make my embouchure stronger?

  - id: braces
    title: braces
    isDominant: true
    keywords: >-
      braces, orthodontist, retainer, invisalign, aligner, bracket, brace, braces sound, braces
      highnote, braces tone
    asks:
      - Can I play with braces?
      - I am getting braces soon
      - My braces just came off
      - Should I wear my retainer when I play?

  - id: dynamics
    title: loud and soft playing
    keywords: >-
      louder, softer play, dynamics, crescendo, diminuendo, pianissimo, fortissimo, forte, project,
      volume, play soft, play quiet, play loud, too quiet, too loud, loud enough, mf, pp, ff, mp,
      cant hear me band, soft note, quiet note, mezzo, blast, quieter
    hints: >-
      loud, quiet, soft
    asks:
      - How do I play louder?
      - I can't play softly without the note cutting out
      - What do p and f mean?
      - How do I project?
      - How do I do a smooth crescendo?
      - Nobody can hear me
      - I am told that I am too loud

  - id: phrasing
    title: playing musically
    keywords: >-
      phrasing, musical, expression, expressive, emotion, robot, mechanical, with feeling, shape
      phrase, more feeling, musicality, lifeless, interpretation, shape melody, sound boring,
      playing boring
    asks:
      - How do I play more musically?
      - My playing sounds robotic
      - How do I shape a phrase?
      - How do I put feeling into it?

  - id: fast-passages
    title: fast passages
    keywords: >-
      fast passage, fast run, finger fast, finger slow, play fast, up to speed, up to tempo, finger
      speed, finger uneven, dexterity, fast part, finger tangled, fast note, finger keep up,
      sixteenth run, finger coordination, finger fly, finger clumsy, fast bit, finger technique,
      fast section, finger trip, agility, build speed
    hints: >-
      fast, speed, finger, run, technique
    asks:
      - How do I play faster?
      - My fingers are too slow
      - I can't get this run up to tempo
      - My fingers are uneven in quick passages
      - I trip over the fast bits
