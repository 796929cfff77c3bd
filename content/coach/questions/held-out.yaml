# Model-written from the topic titles alone. Rows are [instrument, question, expected topic].
# Read only the total: a miss that is inspected and fixed is no longer held out.
questions:
  - [flute, "i blow and blow and all i get is wind noise, just got it yesterday", first-sound]
  - [flute, "my band director says i sound super breathy", tone]
  - [flute, "third octave stuff just comes out as a shriek or not at all", high-notes]
  - [flute, "cant make it thru 2 measures without gasping", breath-length]
  - [flute, "it keeps rolling back toward me when i lift my fingers off", posture]
  - [flute, "how do the pros get that shimmery wave in their sound", vibrato]
  - [flute, "director wants me on picc next semester, any tips", doubling]
  - [flute, "is open hole worth the extra money or should i keep renting", buying]
  - [flute, "the silver is going black in spots, what can i wipe it with", cleaning]
  - [flute, "theres a tr with a squiggle over the note what do i do", trills]
  - [flute, "who won the world series last year", unknown]
  - [flute, "my hands shake so bad whenever i have to play by myself in front of the class", nerves]
  - [clarinet, "why do i keep sqeaking", cracked-notes]
  - [clarinet, "going from A up to B theres always a gap and the B wont speak", register-break]
  - [clarinet, "should i move up to 3s or stay on rico 2.5", reed-choice]
  - [clarinet, "theres black spots on my reed is that ok", reed-care]
  - [clarinet, "the middle two pieces are so tight i can barely twist them together", assembly]
  - [clarinet, "my staccatos sound like thud thud thud", tonguing]
  - [
      clarinet,
      "I played all through high school, then life happened. I'm 52 now and just dug it out of the attic. Where do I begin?",
      returning,
    ]
  - [clarinet, "chair test on friday and i really want first", auditions]
  - [clarinet, "my fingers get all tangled up in the sixteenth note runs", fast-passages]
  - [clarinet, "can you write my english essay", unknown]
  - [clarinet, "what do i do with my chin, teacher keeps saying its bunched up", embouchure]
  - [clarinet, "only got 10 min before the bus what do i do", plan]
  - [saxophone, "bottom notes honk like a goose or jump up the octave", low-notes]
  - [saxophone, "g# pad stays shut even when i press it", sticky-keys]
  - [
      saxophone,
      "i got a solo in jazz band and theres just chord symbols, no idea what to play",
      improvising,
    ]
  - [saxophone, "how do u do that raspy growl thing", effects]
  - [saxophone, "when the director says concert Bb what note is that for me", transposition]
  - [
      saxophone,
      "I live in a condo with thin walls and the people next door have complained",
      quiet-practice,
    ]
  - [saxophone, "who are some good sax players to look up on spotify", listening]
  - [saxophone, "i cant play soft, its either blasting or nothing", dynamics]
  - [saxophone, "knocked it off my chair and now a rod looks bent", repair]
  - [saxophone, "whats a good recipe for banana bread", unknown]
  - [saxophone, "is a metal mpc better than the one it came with", mouthpiece]
  - [saxophone, "honestly band is boring now and i kinda want to drop it", motivation]
  - [oboe, "i sound like a dying duck lol", tone]
  - [oboe, "how long do i leave the reed in water before playing", reed-care]
  - [oboe, "my reed is way too closed and hard to blow, can i fix it with a knife", reed-adjusting]
  - [oboe, "my mouth gives out halfway through rehearsal and air leaks out the sides", endurance]
  - [oboe, "how much do i roll my first finger for the half hole notes", half-hole]
  - [oboe, "i get lightheaded and see stars when i play", safety]
  - [oboe, "the tuner says im all over the place compared to the flutes", tuning]
  - [oboe, "I always come in at the wrong time after 24 bars of not playing", counting-rests]
  - [oboe, "what does rit mean", music-terms]
  - [oboe, "how do i get more followers on tiktok", unknown]
  - [oboe, "is it bad to leave it in the car overnight in january", cold-weather]
  - [oboe, "have my scores gone up at all this month", progress]
  - [
      bassoon,
      "what are the thumb keys i have to tap for A B and C at the top of the staff",
      flicking,
    ]
  - [bassoon, "whats the difference between a 1 and a 2 bocal", crook]
  - [
      bassoon,
      "my part suddenly switches to this weird K looking symbol and the notes are all different",
      clefs,
    ]
  - [bassoon, "where does the seat strap go, it feels like its falling over", posture]
  - [bassoon, "theres a bubbly crackling noise after i play a while", water]
  - [bassoon, "what are some good solos for an 8th grader", repertoire]
  - [bassoon, "whats the fingering for Eb3", note-fingering]
  - [bassoon, "can i take it on a plane as a carry on", travel]
  - [
      bassoon,
      "Is it worth paying for private instruction at my age or can I manage with videos?",
      teacher,
    ]
  - [bassoon, "whats the capital of australia", unknown]
  - [bassoon, "i dont get 6/8", time-signatures]
  - [bassoon, "i keep forgetting to practice and then its sunday and i did nothing", practice-habit]
  - [trumpet, "how do i scream like the lead guy in jazz band", high-notes]
  - [trumpet, "2nd valve comes back up really slow", valves]
  - [trumpet, "just got metal on my teeth from the orthodontist and i sound awful", braces]
  - [trumpet, "my chops are shot after like 20 mins", endurance]
  - [
      trumpet,
      "i have a red ring on my lips after playing, am i pushing too hard",
      mouthpiece-pressure,
    ]
  - [
      trumpet,
      "my little brother smacked the mouthpiece in and now it wont come out",
      stuck-mouthpiece,
    ]
  - [trumpet, "music says harmon, what is that", mutes]
  - [trumpet, "how do i do the ta ka ta ka thing", double-tonguing]
  - [trumpet, "my sound bounces with every step on the field", marching]
  - [trumpet, "best loadout in fortnite", unknown]
  - [trumpet, "why is my D4 always sharp", note-tuning]
  - [trumpet, "is it ok to have a soda right before band", eating]
  - [horn, "i aim for one note and a different one comes out, same fingering", cracked-notes]
  - [horn, "how far in does my right hand go", hand-position]
  - [horn, "theres a little plus sign over some notes", hand-stopping]
  - [horn, "when am i supposed to use the thumb trigger", extra-valve]
  - [horn, "what should i play first thing to get my lips going", warm-up]
  - [horn, "I can't hear the note in my head before I play it. Can that be learned?", ear-training]
  - [horn, "everyone else in my section is way better than me and i feel like i suck", confidence]
  - [horn, "solo and ensemble is next month, what do the judges look for", contests]
  - [horn, "my sound quivers when i try to hold it still", wobble]
  - [horn, "should i put my savings in index funds", unknown]
  - [horn, "how many minutes a day is enough for a 7th grader", practice-amount]
  - [horn, "ty that helped a lot", thanks]
  - [trombone, "slide feels scratchy and drags around 6th", hand-slide]
  - [trombone, "how do i connect notes without the smear in between", slurs]
  - [trombone, "i never know exactly where 5th position is", fingerings]
  - [trombone, "director keeps yelling that im ahead of the beat", rushing]
  - [trombone, "my face blows up like a balloon when i play", puffed-cheeks]
  - [trombone, "can i put it in the bathtub, it smells gross", cleaning]
  - [
      trombone,
      "i freeze when they hand out music ive never seen and we have to play it right away",
      sight-reading,
    ]
  - [trombone, "tuning slide wont budge at all", stuck-slide]
  - [
      trombone,
      "I'm retired and would love to find a group of other amateurs to play with locally",
      joining-band,
    ]
  - [trombone, "is it gonna rain tomorrow", unknown]
  - [trombone, "yesterday i sounded great and today nothing works wtf", bad-day]
  - [trombone, "what should i work on today", what-to-practise]
  - [euphonium, "what does it mean to use more air support", breathing]
  - [euphonium, "how do i count dotted quarter eighth", rhythm]
  - [euphonium, "i keep missing the flats at the beginning of the line", key-signatures]
  - [
      euphonium,
      "we have to have the whole halftime show learned without music by monday",
      memorising,
    ]
  - [euphonium, "been at the same level for a year no matter what i do", plateau]
  - [euphonium, "my throat closes up and my shoulders go up to my ears", tension]
  - [euphonium, "teacher says i play like a robot, no feeling", phrasing]
  - [euphonium, "the pitch droops right at the end when i hold a note", pitch-drift]
  - [euphonium, "what notes are in Ab major", scale-notes]
  - [euphonium, "my dog keeps chewing the couch", unknown]
  - [euphonium, "i have strep should i still practise", illness]
  - [euphonium, "what does +12 cents mean", cents]
  - [tuba, "i have to breathe like every other note, this thing eats air", breath-length]
  - [tuba, "stuff below the staff is just flabby rumbling", low-notes]
  - [tuba, "whats the point of just holding one note forever", long-tones]
  - [tuba, "i cant bring it home on the bus, anything i can do at home without it", away-practice]
  - [tuba, "i still write the letters under every note, how do i stop", reading-notes]
  - [tuba, "i sit right next to the drums and its crazy loud, should i wear earplugs", hearing]
  - [tuba, "does playing on just the mouthpiece actually help", buzzing]
  - [tuba, "my jaw aches and clicks after rehersal", safety]
  - [tuba, "how does the app decide what grade my recording gets", scoring]
  - [tuba, "have to pass off all 12 majors by may, how do i learn them", scales]
  - [tuba, "i cant hear myself when the whole band plays and dont know if im blending", ensemble]
