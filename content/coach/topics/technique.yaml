topics:
  - id: first-sound
    title: making a first sound
    keywords: >-
      nosound, first sound, only air, just air, make noise cant, peep, wont sound, get it to sound,
      wont make note, cant make note, no note, only wind, wont play blow, nothing blow, cant crow,
      cant noise, how blow, doesnt make noise, wont make noise, silent blow, my first note, how make
      sound, only headjoint, note headjoint, sound headjoint
    asks:
      - I can't get a sound out
      - Nothing comes out when I blow
      - How do I make my first note?
      - All I hear is air
      - It won't make any noise
      - I blow and blow and nothing happens
      - How do I blow into it?
      - It is silent when I blow
      - It is my first day and it won't make a peep
      - I huff and puff and there is no note
      - Why is only wind coming out?
      - My son can't get it to sound
      - I get a note maybe one time in ten
      - How do you get it to make a noise?
      - I can't get the headjoint to sound
      - I can't get the reed to crow
      - I only get air and no note
      - I can't produce a tone at all
      - I blow and it is silent
      - How do I get my first sound?
      - My child cannot get any note
      - Why won't it play?

  - id: embouchure
    title: embouchure
    keywords: >-
      embouchure, chin, lip position, mouth shape, mouth position, lip shape, lip go, lip placement,
      mouthpiece placement, bite, aperture, much mouthpiece mouth, much reed mouth, teeth go, teeth
      touch, lip roll, smile, corner, teeth mouthpiece, off centre, tongue position, voicing, lip
      teeth, where mouthpiece lip, mouth do, lip cover teeth, far mouth, grin, top lip, bottom lip,
      lower lip, overbite, underbite, lip big, lip tight, lip loose, mouth set, mouth supposed,
      mouth should, chew reed, lip tuck, lip should, jaw position, double lip, mouthpiece mouth,
      pucker, top teeth, mouth right position, roll in, roll out, cover hole much, roll instrument
      in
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
      - How far do I put it in my mouth?
      - Should my lip cover my bottom teeth?
      - I stretch my lips into a grin when I play
      - My teacher wants to change how my mouth is set
      - What shape should the hole between my lips be?
      - More top lip or bottom lip?
      - I chew on the reed
      - Does an overbite matter?
      - My lips are too big
      - Should I roll my lips in or out?
      - Is my mouth in the right position?
      - How firm should my corners be?
      - I roll in too much
      - I cover too much of the hole
      - How do I stop biting?
      - How much lip should go over my teeth?
      - Should I change my embouchure?
      - My embouchure is too tight
      - My embouchure is too loose
      - Where do my top teeth go?
      - How do I keep my chin pointed?
      - Where on my lip does it sit?
      - My jaw moves when I play
      - How big should my aperture be?
      - What do I do with my lips?

  - id: tone
    title: tone
    keywords: >-
      airy, badtone, tone better, tone improve, tone good, sound fuller, sound warm, tone warm,
      sound dark, tone dark, sound rich, tone rich, sound bright, tone bright, sound beautiful,
      sound nicer, sound thin, tone thin, sound like animal, tone quality, sound quality, timbre,
      sound clear, tone clear, sound better, sound round, sound big, sound weak, tone weak, sound
      professional, sound mellow, sound bad, tone bad, sound good, tone full, resonance, whoosh,
      sound like beginner, sound core, sound velvety, sound sweet, sound small, sound rough, sound
      scratchy, sound edgy, sound focus, tone focus, tone spread, tone centre, hate sound, hate
      tone, sound like pro, sound strangled, sound nice, tone nice, sound pretty, tone beautiful,
      tone round, tone clean, sound fat, sound flabby, sound muddy, tone mellow, sound pure, tone
      pure, work on tone, tone exercise, tone colour, want sound like, sound hollow, sound raspy,
      sound dead, tone suck, sound suck, sounding like, sounding bad, sounding better, sounding
      thin, sounding good, tone fuller, air noise, sound resonant, sound like toy, tone worse, sound
      like my teacher, more breath than note, extra air
    hints: >-
      tone, sound, sounding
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
      - Half my air misses and it just whooshes
      - I sound like a beginner
      - How do I sound like the players on recordings?
      - My sound has no core
      - It sounds like a swarm of bees
      - How do I get that smooth, velvety sound?
      - I hate the way I sound
      - My sound is small and strangled
      - There is too much edge in my sound
      - Why does it sound scratchy and rough?
      - I want a sweeter, more focused sound
      - My teacher says my tone is spread
      - How do I get rid of the air noise in my notes?
      - I can hear more breath than note
      - My sound is not very clear
      - What can I do to sound less like a student?
      - How do I get a big, open sound?
      - My tone is too bright
      - Why is my sound so weak and small?
      - My tone gets worse as I go up
      - How do I make my sound more resonant?
      - It sounds like I have a sock in it
      - People say my sound is harsh
      - What exercises help tone?
      - My sound is fuzzy around the edges
      - How do I stop the honking?
      - I sound really nasal and pinched
      - How do I get a beautiful singing sound?
      - My tone is uneven from note to note
      - It sounds like a toy
      - Why don't I sound like my teacher?
      - There is a buzz in my tone that I hate

  - id: high-notes
    title: high notes
    keywords: >-
      highnote, range increase, range extend, range improve, range build, range expand, range more,
      range bigger, play higher, go higher, cant above, cant past, reach high, get higher, high
      notename, top notename, play high, range top, overtone, harmonics, over the top line,
      undertone, play lead, scream, top stave, top scale, up there, double notename high, too high
      for me, hit notename, above notename, reach notename, highnote grunt, top out, go high, hit
      high, my range, more range, super notename, screamer, drop to lownote, drop octave, fall
      octave, out as a lownote, low to high, range exercise, higher thin, up an octave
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
      - Anything over the top line is hit and miss
      - There is an undertone beneath my upper notes
      - I want to play lead and scream
      - I hit a ceiling at the top of the stave
      - The top of the scale just turns to air
      - I have to squeeze to get up there
      - How do I get a double C?
      - The first part goes too high for me
      - Notes with the register key won't speak
      - How do I add a few notes to the top?
      - How do I get from the low octave to the high one?
      - I can't get anything higher than D
      - High notes take so much effort
      - What is the secret to the upper register?
      - My high notes sound forced
      - How do I hit the high note in my solo?
      - The higher I go the thinner it gets
      - I blow harder but the high notes still don't come
      - How do I play up an octave?
      - My range has been stuck at G for months
      - How can I make the top notes easier?
      - High notes come out as air
      - My range is too small for first parts
      - Any exercises for range?
      - The upper notes cut out
      - I can only reach it on a good day
      - How do I play high without squeezing?
      - How do I get the notes above high C?

  - id: low-notes
    title: low notes
    keywords: >-
      lownote, play lower, go lower, low notename, bottom notename, cant below, play low, get lower,
      range low, lowest, motorboat, down there, under the stave, bottom instrument, bell note, below
      notename, really low, go low, low wont speak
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
      - The lowest few notes refuse to speak
      - I only get air at the bottom of the instrument
      - My low C motorboats
      - I can't start the bottom note softly
      - Everything under the stave is feeble
      - How do I get a fat sound down there?
      - The bell notes are hard to get out
      - How do I get the really deep ones?
      - I struggle with the bottom end
      - The low notes are barely there
      - How do I get a strong low register?
      - My lowest notes are just breath
      - Why do low notes come out an octave too high?
      - I can't tongue low notes cleanly
      - How do I get down to low B?
      - Low notes sound like a fart
      - How do I go lower than the stave?
      - The bottom three notes never work
      - Low notes take ages to speak
      - Any exercises for the low range?

  - id: tuning
    title: playing in tune
    keywords: >-
      outoftune, intonation, intune, always sharp, always flat, am sharp, am flat, too sharp, too
      flat, tune instrument, tune up, how tune, push pull, playing flat, playing sharp, pitch
      improve, pitch better, tuning note, everything sharp, everything flat, highnote sharp,
      highnote flat, lownote sharp, lownote flat, pitch off, drone, tuning, pull out, push in,
      needle, under pitch, go sharp, go flat, sharp soft, flat loud, sharp loud, flat soft, flat
      soft play, pitch all over, tune my, sound flat, sound sharp, always under, run sharp, run
      flat, keep sharp, keep flat, barrel pull, pitch problem, pitch accuracy, so flat, so sharp,
      tuner use, tuner say, tuner show, with tuner, on the tuner, mouthpiece cork intune, where
      intune, how far pull, throat tone sharp, throat note sharp, sharp than, flat than, pitch down
      bring, pitch up bring, pitch too low, pitch too high, pitch rise, tune before, tuner say cent
    hints: >-
      sharp, flat, pitch, tune, tuner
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
      - The needle is never in the middle
      - I have to give the A and it is never right
      - The conductor keeps telling me to pull out
      - I am pushed all the way in and still under
      - My pitch is all over the place
      - I go sharp when I play softly
      - I go flat when I get loud
      - The tuner never goes green
      - How far out should my tuning slide be?
      - My octaves don't match
      - Why am I sharper than everyone else?
      - I am flatter than the rest of the band
      - I can't get in tune with the piano
      - The tuner says I am 20 cents sharp
      - How do I fix being flat?
      - Do I pull out or push in when I am sharp?
      - My pitch rises as rehearsal goes on
      - I am in tune on one note and out on the others
      - High notes are sharp and low notes are flat
      - How do I work on intonation?
      - What makes a note go sharp?
      - How do I bring the pitch down?
      - How do I bring the pitch up?
      - Should I practise with a drone?
      - I am told I sound out of tune
      - How do I tune before a concert?
      - My pitch is too low
      - Everything is a bit under

  - id: tonguing
    title: tonguing
    keywords: >-
      tongue, articulation, staccato play, staccato short, staccato clean, attack, start note clean,
      tongue fast, tongue slow, separate note, start note, thud, beginning note, ta da, repeated
      note, note run together, explode start, short note, delay note, staccato, end note neat,
      release note, huff, note start, articulation clean, spitty attack, syllable, note front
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
      - I start notes with my throat and not my tongue
      - My notes all run together
      - Repeated notes get stuck
      - Should I say ta or da?
      - My notes explode at the start
      - How do I make short notes lighter?
      - There is a delay before the note speaks
      - I huff each note
      - How do I end a note neatly?
      - How do I play accents?
      - My tongue can't keep up
      - How do I make my tonguing lighter?
      - Tongued notes sound slappy
      - How do I articulate more clearly?
      - I don't think I use my tongue at all
      - My notes don't have a clear front
      - What syllable should I use?
      - How do I get shorter staccatos?
      - My tongue gets tired in repeated notes
      - I can slur it but not tongue it
      - How do I coordinate tongue and fingers?
      - The beginnings of my notes are fuzzy
      - I stop the air between each note
      - My tonguing is too harsh
      - How do I start a note without an accent?

  - id: double-tonguing
    title: double tonguing
    isDominant: true
    keywords: >-
      doubletongue, tuku, taka, ta ka, tu ku, single tongue enough, ticka, tongue triplet fast, tktk
    asks:
      - How do I learn double tonguing?
      - What is triple tonguing?
      - My ka syllable is weak
      - When do I need multiple tonguing?
      - My single tongue is not fast enough for this piece
      - How do I do the ticka ticka thing?
      - My double tonguing is lumpy
      - How do I tongue very fast triplets?

  - id: slurs
    title: slurs and legato
    keywords: >-
      slur, legato play, legato better, legato smooth, flexibility, smooth between note, connect
      note, blip, smooth change, choppy, join note, smear between, smear stop, gap between note,
      between note smooth, slide between note, gliss smooth, smear, glitch, change note lip, flow,
      legato, note between, lip slur, connect
    hints: >-
      smooth, legato, bump, smear
    asks:
      - How do I slur smoothly?
      - My slurs have bumps in them
      - How do I practise lip slurs?
      - I get extra notes in between when I change
      - How do I improve flexibility?
      - My playing is choppy and I want it connected
      - I catch other notes on the way up
      - How do I move between notes without a gap?
      - Everything smears when I try to play smoothly
      - I can't slur upwards without tonguing
      - How do I change notes with only my lips?
      - How do I make a melody flow?
      - Octave slurs won't connect
      - There is a glitch between two notes
      - My slurs break in the middle
      - How do I get smoother between notes?
      - Upward slurs don't speak
      - Downward slurs are rough
      - I hear in-between notes when I slur
      - My lip slurs are slow
      - What are good flexibility exercises?
      - How do I play a legato line?
      - How do I avoid sliding sounds between notes?
      - My note changes are clunky

  - id: cracked-notes
    title: squeaks and cracked notes
    keywords: >-
      squeak, crack note, split note, crack keep, miss note, partial, accuracy, wrong harmonic, chip
      note, frack, croak, crack notename, crack entry, split entry, overshoot, wrong note come,
      wrong note finger right, note jump, crack highnote, wrong octave, hit right note, pitching,
      fluff, splee, aim get notename, note flip, two note at once, same fingering note, note break,
      random high, accident high, wrong pitch come, hit wrong note, land note, which note come out,
      jump octave, miss first note, find right note, find starting note, growl start note, growl
      front, croak start, right valve wrong note, jump highnote, entrance crack, overblow, high
      pitched
    asks:
      - Why do I squeak?
      - My notes keep cracking
      - I split the first note of every entry
      - I hit the wrong partial
      - How do I improve my accuracy?
      - The wrong note comes out even with the right fingering
      - It screeches at random
      - There is a croak at the start of the note
      - I never know which note will come out when I come in
      - It makes a horrible high noise by accident
      - I keep fluffing entries
      - I aim for G and get C
      - Notes with the same fingering get mixed up
      - The note flips up an octave by itself
      - I get two notes at once
      - It sounds like a mouse
      - I keep spleeing and cracking my first note
      - The note breaks when I tongue it
      - How do I get rid of squeaks?
      - I squeak on certain notes
      - I squeak when I change notes
      - My notes split when I attack them
      - I keep landing on the note above
      - I miss the first note all the time
      - How do I stop chipping notes?
      - I press the right valves and get the wrong note
      - It jumps to a higher note without warning
      - Why do my entrances crack?
      - My accuracy is poor
      - I keep overblowing
      - How do I hit the right pitch first time?
      - It keeps making a high-pitched noise

  - id: register-break
    title: crossing the break
    isDominant: true
    keywords: >-
      cross break, over break, across break, the break, register change, register key, change
      register, between register, throat clarion, octave key change, break clarinet, throat note, no
      finger all finger, break smooth, break cross, lownote highnote change
    hints: >-
      notename to notename
    asks:
      - How do I get over the break?
      - Crossing the break is bumpy
      - There is a gap when I change register
      - Middle B won't come out after A
      - The change to the octave key is not smooth
      - Going from no fingers to all fingers is hard
      - B flat to C always has a hiccup
      - Going from C to D has a bump
      - I can't get from the throat notes to the next register
      - How do I connect the low and middle registers?

  - id: posture
    title: posture and holding
    keywords: >-
      posture, hold instrument, how hold, strap, harness, hand position, sit stand, slouch, thumb
      rest, balance instrument, elbow, reach mouthpiece, wrist, small hand, slipping, where thumb,
      where hand, sling, hunch, knee rest, between leg, hand top, bell point, too short for, finger
      reach key, arm tired, arm droop, instrument roll, neck strap, instrument weight, instrument
      move finger, hold properly, hold correct, instrument too big, chair sit, instrument heavy, too
      heavy, instrument angle, instrument grip, holding instrument, how sit, arm worn out, arm
      holding, neckstrap, arm get tired, hand tired, thumb tired, strap tight, strap high, strap
      adjust, strap neck, slump, lean over, unbalanced, too big for me, weight thumb, tilt head,
      back stiff, finger flat key, back straight
    hints: >-
      hold, stand, weight, thumb, arm, hand, holding, sit, angle, grip, heavy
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
      - The sling pulls my head forward
      - It wobbles about when I lift my fingers
      - My arms droop after a while
      - Should it rest on my knee?
      - My teacher says I hunch
      - Which hand goes on top?
      - Should it be at my side or between my legs?
      - My bell points at the floor
      - I am too short for it
      - My fingers don't reach the keys
      - I have to lean over to reach the mouthpiece
      - My back slumps when I play
      - How should I sit?
      - How do I stand when I play?
      - The instrument feels unbalanced
      - How do I stop it rolling?
      - What is the right hand position?
      - Where should my right thumb be?
      - My fingers are flat on the keys
      - My elbows stick out
      - How high should the music stand be?
      - It is too big for me
      - How do I take the weight off my thumb?
      - I tilt my head to play

  - id: half-hole
    title: the half-hole
    isDominant: true
    keywords: >-
      halfhole, top hole uncover, roll index finger
    asks:
      - How do I half-hole?
      - Which notes need the half hole?
      - How far should my first finger roll?
      - How much of the top hole do I uncover?
      - Do I slide or roll my index finger?
      - My half-hole notes growl

  - id: flicking
    title: flicking
    isDominant: true
    keywords: >-
      flick, venting, speaker key, tap thumb, tap key
    asks:
      - How do I flick?
      - Which keys do I flick?
      - Should I vent or flick?
      - What is the thumb tap for on A, B and C?
      - My teacher says to flick but it is awkward
      - Which thumb key do I tap for A?
      - Why does my teacher tap a key at the start of B and C?
      - When do I use the flick keys?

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
      - What is the curly metal tube called?
      - The pinhole in my bocal is blocked
      - Would a longer crook bring my pitch down?

  - id: hand-position
    title: the hand in the bell
    keywords: >-
      hand bell, fist bell, hand inside, hand far, hand deep, right hand position, hand pitch, hand
      out bell
    hints: >-
      right hand
    asks:
      - Why do I put my hand in the bell?
      - How far in should my hand go?
      - What shape should my right hand be?
      - What do I do with the hand that is not on the valves?
      - My teacher says my hand covers the bell too much
      - Should my hand be cupped or flat in the bell?
      - How deep should my hand be?
      - What is the correct right hand position?
      - My hand keeps slipping out of the bell
      - Does my hand affect the pitch?
      - Where exactly does my hand sit inside?

  - id: hand-stopping
    title: stopped notes
    isDominant: true
    keywords: >-
      stopped horn, hand stopping, stopped note, plus sign, gestopft, bouche, hand stop, play
      stopped, cross above note, stopping mute, stopped sound, cross over note, close bell
    asks:
      - How do I play stopped?
      - What does a plus over a note mean?
      - My stopped notes are out of tune
      - There are little crosses over my notes
      - How do I get that buzzy stopped sound?
      - Do I transpose when I close the bell?

  - id: fingerings
    title: fingerings and positions
    keywords: >-
      fingering, finger chart, alternate position, slide position, forked, bis, which valve, which
      key press, which finger, which button, position seventh, position sixth, position fifth,
      position third, position fourth, position remember, position learn, whisper key, pinky, little
      finger, side key, thumb notename key, which octave key, where position, thumb key, left
      notename, valve combination, octave key when, slide wrong place, slide where, mix up finger,
      all position, seven position, reach position, alternative finger, know position, right
      position, where fifth, where sixth, where seventh, where fourth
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
      - There are so many thumb keys, how do I learn them?
      - I mix up my fingerings
      - Is there an easier fingering for this run?
      - I keep putting the slide in the wrong place
      - When do I use the left F?
      - What are the side keys for?
      - Is there a pattern to the valve combinations?
      - When is the octave key needed?
      - How do I learn all the fingerings?
      - Is there a trick fingering for this?
      - I keep using the wrong fingering
      - How do I find the positions accurately?
      - When do I use side B flat or bis?
      - Where can I get a fingering chart?
      - My positions are never quite right

  - id: warm-up
    title: warming up
    keywords: >-
      warmup, warm down, cool down, start session, before play first, begin practise, get going,
      wake up lip, before band start, before rehearsal do, limber, first thing play
    asks:
      - How should I warm up?
      - Give me a warm-up routine
      - Do I need to warm up?
      - How long should a warm-up be?
      - What do I play first each day?
      - How do I warm down?
      - It takes me ages to get going
      - What should I do in the five minutes before band starts?
      - How do I wake up my lips in the morning?
      - Can I skip the warm-up?
      - What is a good way to begin a session?
      - What should be in my warm-up?
      - What is a quick warm-up before rehearsal?
      - Why do I need to warm up?
      - What are good warm-up exercises?

  - id: vibrato
    title: vibrato
    isDominant: true
    keywords: >-
      vibrato, vib, wavy sound singer, wobble purpose, shimmer, like singer note, singing wobble,
      wobble singer, add wobble, want wobble, wobble soloist
    asks:
      - How do I learn vibrato?
      - When should I use vibrato?
      - My vibrato is too fast
      - How do players make that wavy sound on long notes?
      - How do I make long notes shimmer like a singer?
      - Jaw or diaphragm for vibrato?
      - I sound like a goat when I add vibrato
      - My teacher wants some vib on the long notes
      - How do I add vibrato?
      - How fast should vibrato be?
      - My vibrato is uneven
      - Where does vibrato come from?

  - id: trills
    title: trills and ornaments
    isDominant: true
    keywords: >-
      trill, ornament, grace note, mordent, appoggiatura, acciaccatura, tr, squiggly, tiny note,
      little note before, wavy line
    asks:
      - How do I trill faster?
      - How do I play grace notes?
      - What does tr mean?
      - How do I do a lip trill?
      - There is a squiggly line over a note
      - What are the tiny notes before the main note?
      - My trills are uneven
      - How do I play a turn?

  - id: effects
    title: special effects
    isDominant: true
    keywords: >-
      growl, flutter, glissando, gliss, bend note, scoop, multiphonic, subtone, extended technique,
      slap tongue, beatbox, flutter tongue, pitch bend, rhapsody blue, raspy rock, roll r, dirty
      sound, slide up note, flz, doit, sound raspy how, gritty sound, bend, subtone airy
    asks:
      - How do I flutter tongue?
      - How do I get that raspy growl?
      - How do I do a glissando?
      - How can I bend notes?
      - How do I get that dirty rock sound?
      - How do I slide up to a note?
      - I can't roll my Rs and the part says flz
      - How do I do falls and doits?
      - Can I play two notes at once on purpose?

  - id: long-tones
    title: long tones
    keywords: >-
      longtone, longtone why, longtone point, longtone boring, longtone how, holding note exercise,
      longtone exercise, longtone many, longtone help, longtone practise
    asks:
      - How do I practise long tones?
      - Why are long tones good for me?
      - How long should I hold each note?
      - What should I listen for in long notes?
      - Does just holding notes do anything?
      - How many long tones should I do?
      - Give me a long tone exercise
      - How do I make long tones more interesting?
      - What is the right way to do long tones?
      - What do long tones improve?
      - Which notes should I use for long tones?

  - id: pitch-drift
    title: notes that sag
    isDominant: true
    keywords: >-
      sag, drift, flat end, sharp end, pitch drop, fade end, die end, longtone flat, longtone sharp,
      drop end, pitch fall, note fade, dip end, trail off, longtone drop, flat hold note, peter out,
      flat longer hold, end up flat, slope, go sour, pitch level, sustain improve, sustain better,
      flat toward end, pitch change hold, pitch end note, longtone pitch, longtone sag, longtone
      fade, goes flat hold, sustain low
    asks:
      - My pitch drops at the end of notes
      - Long notes sag
      - The note dies away before I finish
      - Why do I drift flat when I hold a note?
      - My pitch creeps up while I hold it
      - I start in tune and end up flat
      - The line on the chart slopes down
      - The note goes sour as my air runs out
      - I can't keep the pitch level to the end
      - My sustain keeps falling away

  - id: wobble
    title: a wobbly note
    keywords: >-
      wobble, note steady, tone steady, sound shaky, note shaky, tone shaky, quiver, waver,
      unsteady, sound shake, note shake, stability, longtone shaky, longtone steady, unstable,
      steadier, tremor, straight note, pitch up and down, unwanted vibrato, vibrato dont want,
      needle jump, hold steady, longtone wobble, longtone shake, pitch steady, keep note still,
      sound steady, jittery
    hints: >-
      steady
    asks:
      - My notes wobble
      - How do I hold a note steady?
      - My sound shakes when I don't want it to
      - My tone quivers on long notes
      - My sound has a tremor
      - I can't hold a straight note
      - The pitch goes up and down when I hold it
      - I have vibrato that I don't want
      - The tuner needle jumps about on one note

  - id: breathing
    title: breathing
    keywords: >-
      breathe how, breath support, diaphragm, air support, breath deep, breath big, breathing
      exercise, lung, belly, breathe properly, breathe nose, more air, inhale, breath noisy, breath
      control, shoulder breathe, fast air, breath quick, breathe correct, support mean, breathe
      stomach, shallow, more puff, chest rise, snatch breath, warm air, breathe in noise, breathe
      better, breathe technique, breathing tip, air stream, airstream, air speed, lung capacity,
      take breath, breathe right, breathe improve, air flow, breathe mouth, full breath, support
      sound, breathe wrong, hard blow should, air weak, air steady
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
      - What does support from the stomach mean?
      - I make a loud noise when I breathe in
      - My breaths are shallow
      - How do I get more puff?
      - Should my chest rise?
      - How do I snatch a breath quickly?
      - What does warm air mean?
      - Am I breathing wrong?
      - How do I take a deeper breath?
      - How do I get more air through the instrument?
      - What is diaphragm breathing?
      - How do I improve my air support?
      - I lift my shoulders when I inhale
      - How do I breathe quickly between phrases?
      - How do I get better breath control?
      - How hard should I blow?
      - My air is weak
      - How do I keep my air steady?
      - Does running or swimming help my lungs?

  - id: breath-length
    title: running out of air
    keywords: >-
      outofbreath, long phrase, where breathe, one breath, hold note longer, breath last, air last,
      end phrase air, stale air, enough air, enough breath, when breathe, end phrase make, breathe
      every, breathe often, through phrase, gasp, end of the line, tank, puffed after, hold note
      second, full of air, hold note long, air run, breath run, hold breath longer, many breath,
      breathe middle, breath mark, air too fast use, much air use, whole phrase, finish phrase,
      longtone longer, breathe too much, air waste, longer without breathe, without breathing long,
      breath further, breath long melody, too much air, air longer, breath longer, breath last
      longer, save air, breathe wrong place, full length
    hints: >-
      phrase
    asks:
      - I run out of air
      - How do I get through long phrases?
      - Where should I breathe?
      - I can't hold a note for long
      - I need to breathe every bar
      - How do I make my breath last?
      - I am gasping by the third line
      - I can't make it to the end of the line
      - I only last four beats
      - My tank is empty halfway through
      - I am puffed after a few bars
      - I feel full of air but need to breathe
      - How do I hold a note for twenty seconds?
      - I never have enough air for the phrase
      - I get out of breath so quickly
      - How do I play four bars in one breath?
      - I have to breathe in the wrong places
      - Where do I put breath marks?
      - My air is gone after a few seconds
      - How do I save air?
      - I can't hold the last note for its full length
      - How do I sustain notes for longer?
      - I have no breath left at the end of the piece
      - I use up my air too fast

  - id: circular-breathing
    title: circular breathing
    isDominant: true
    keywords: >-
      circular, circular breathe, breathe while playing same time, without stopping breathe, kenny
    asks:
      - How do I circular breathe?
      - How do players breathe in while still playing?
      - How does Kenny G hold a note for ever?
      - Can I learn to play without stopping for air?

  - id: puffed-cheeks
    title: puffed cheeks
    isDominant: true
    keywords: >-
      cheek, puff cheek, air pocket
    asks:
      - My cheeks puff out
      - How do I stop my cheeks filling with air?
      - I look like a hamster when I play
      - My face blows up like a balloon
      - I get air pockets in my cheeks
      - Dizzy Gillespie puffed his cheeks, can I?

  - id: tension
    title: tension
    keywords: >-
      tense, tension, throat tight, throat close, relax, shoulder tight, stiff finger, throat noise,
      throat open, clench, squeeze hard, death grip, shoulder up, neck tight, knuckle, stiffen, jaw
      tight, jaw clamp, throat choked, hum accident, grip hard, hard work, tense up, uptight, loosen
      up, grunt throat, grunt noise
    hints: >-
      throat, tight, shoulder
    asks:
      - I get really tense when I play
      - My throat closes up
      - How do I relax?
      - I make a grunting noise in my throat
      - My shoulders creep up
      - I grip so hard that my knuckles go white
      - My whole body stiffens in hard passages
      - I hum by accident when I play
      - My jaw is clamped
      - It feels like such hard work to play
      - My throat feels choked

  - id: endurance
    title: endurance
    keywords: >-
      endurance, tired, lip give out, mouth give out, lip dead, lip die, last longer, last rehearsal
      whole, air leak corner, air leak side, lip strength, lip strong, embouchure strong, lip shot,
      lip gone, lip jelly, cant play long, last whole, lip wear out, embouchure collapse, embouchure
      tired, embouchure give out, play longer, lip blown, nothing left, mush, lip fade, end
      rehearsal lip, lose highnote end, survive gig, worn out, hold seal, lip weak, lip last, lip
      quit, lip stop working, lip fail, after duration cant, after duration lip, after duration
      mouth, face give out, muscle build, mouth muscle, lip tired, mouth tired, lip recover, lip
      give up, lip fried, air escape corner, cant play more duration, only play duration, only last
      duration, fade duration, cant play longer duration, tired duration, give out duration, lip
      worn out, corner collapse, get through concert, get through rehearsal, lip done, recover
      rehearsal, control mouth lose
    asks:
      - My lips get tired quickly
      - How do I build stamina?
      - I can't last a whole rehearsal
      - My face gives out near the end
      - Air escapes from my corners after a while
      - How do I make my embouchure stronger?
      - By the second half I have nothing left
      - My lips turn to mush
      - I fade after twenty minutes
      - I lose my high notes by the end of rehearsal
      - How do I survive a three-hour gig?
      - My mouth can't hold the seal for long
      - My face is worn out after one page
      - My lips are worn out after a few songs
      - My bottom lip gives up quickly
      - I am fine for ten minutes and then it falls apart
      - How do I play for longer without tiring?
      - My mouth muscles are weak
      - I can't get through the whole concert
      - My lips are done after the warm-up
      - My chops are shot
      - My lips stop buzzing when I am tired
      - My corners collapse
      - How do I recover after a heavy rehearsal?
      - My face gets so tired
      - I lose control of my mouth late in practice
      - Air hisses out the side of my mouth when I tire
      - How can I strengthen my lips?

  - id: braces
    title: braces
    isDominant: true
    keywords: >-
      braces, orthodontist, retainer, invisalign, aligner, bracket, brace, braces sound, braces
      highnote, braces tone, train track, wire teeth, wax, expander
    asks:
      - Can I play with braces?
      - I am getting braces soon
      - My braces just came off
      - Should I wear my retainer when I play?
      - I have train tracks on my teeth now
      - The wires on my teeth get in the way
      - Does wax help?
      - I had my braces tightened
      - How do I adjust to braces?
      - My range dropped after getting braces
      - Do lip guards help with braces?
      - How long until I sound normal with braces?

  - id: dynamics
    title: loud and soft playing
    keywords: >-
      louder, softer play, dynamics, crescendo, diminuendo, pianissimo, fortissimo, forte, project,
      volume, play soft, play quiet, play loud, too quiet, too loud, loud enough, mf, pp, ff, mp,
      cant hear me band, soft note, quiet note, mezzo, blast, quieter, splatty, taper, drown, one
      volume, powerful, hairpin, decrescendo, loud without, soft without, play piano soft, very
      soft, very quiet, very loud, cant be heard, bigger volume, carry hall, cut through, softly,
      quietly, loudly, heard over, dynamics range, fade out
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
      - It gets splatty when I play loudly
      - How do I taper the end of a note?
      - The band drowns me out
      - Everything I play is one volume
      - The note stops when I try to play piano
      - How do I get a more powerful sound?
      - How do I come in very softly?
      - What is a hairpin?
      - How can I be heard over the band?
      - I can't play loudly without it sounding harsh
      - How do I play really softly?
      - My soft notes don't speak
      - How do I get a bigger dynamic range?
      - I am too quiet
      - How do I fade out on a note?
      - How do I control my volume?
      - My sound spreads at fortissimo
      - I need more power

  - id: phrasing
    title: playing musically
    keywords: >-
      phrasing, musical, expression, expressive, emotion, robot, mechanical, with feeling, shape
      phrase, more feeling, musicality, lifeless, interpretation, shape melody, sound boring,
      playing boring, tune sing, computer sound, like music, right note dull, musically, soul,
      emotional, expressively, character, phrase melody, no shape, how phrase
    asks:
      - How do I play more musically?
      - My playing sounds robotic
      - How do I shape a phrase?
      - How do I put feeling into it?
      - I play the right notes but it is dull
      - My teacher says to tell a story
      - How do I make a slow tune sing?
      - I sound like a computer
      - How do I make it sound like music?
      - How do I play with more expression?
      - How do I make it less boring to listen to?
      - How do I phrase a slow melody?
      - My playing has no shape

  - id: fast-passages
    title: fast passages
    keywords: >-
      fast passage, fast run, finger fast, finger slow, play fast, up to speed, up to tempo, finger
      speed, finger uneven, dexterity, fast part, finger tangled, fast note, finger keep up,
      sixteenth run, finger coordination, finger fly, finger clumsy, fast bit, finger technique,
      fast section, finger trip, agility, build speed, full speed, finger lag, bpm, finger lift,
      tricky lick, sixteenth mess, sixteenth fast, fast piece, fast song, run clean, run sloppy,
      finger sloppy, finger stumble, finger mess, too fast for me, finger even, finger move, speed
      improve, get fast, finger exercise, technical passage, tricky passage, hard passage, keep up
      fast, sixteenth keep up, under my finger, run finger, hard run, tricky run, difficult run, a
      run, marked tempo, improve technique, fast music
    hints: >-
      fast, speed, finger, run, technique
    asks:
      - How do I play faster?
      - My fingers are too slow
      - I can't get this run up to tempo
      - My fingers are uneven in quick passages
      - I trip over the fast bits
      - The semiquavers turn into a mess
      - I can play it slowly but not at full speed
      - My ring finger lags
      - How do I get it to 140 BPM?
      - My fingers lift too high
      - My hands won't move together
      - How do I clean up a tricky lick?
      - How do I learn a fast run?
      - My fingers get tangled up
      - I can't play it at the marked tempo
      - How do I make quick notes even?
      - How do I increase finger speed?
      - Fast music is a blur
      - I fall apart when it speeds up
      - How do I improve my technique?
      - My fingers are sluggish
      - Sixteenth notes are too quick for me
