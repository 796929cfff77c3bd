topics:
  - id: assembly
    title: putting it together
    keywords: >-
      assemble, put together, take apart, cork grease, joint, line up, put reed on, reed on
      mouthpiece, set up instrument, pack away, fit together, attach, headjoint align, headjoint
      stuck, put ligature, come apart
    hints: >-
      cork, together, ligature
    asks:
      - How do I put it together?
      - How should the parts line up?
      - The joints are too stiff
      - How often do I use cork grease?
      - How do I put the reed on?
      - I can't get it apart
      - How do I pack it away?

  - id: cleaning
    title: cleaning and care
    keywords: >-
      clean instrument, cleaning, swab, wash, bath, polish, tarnish, smell, maintenance, look after,
      take care, clean mouthpiece, clean inside, how clean, often clean, gunk, dirty, sanitise,
      disinfect, soap, dishwasher, serviced, mould inside, dry out inside, stink, clean out
    hints: >-
      clean, care, green, wipe
    asks:
      - How do I clean it?
      - How often should I wash it?
      - What daily care does it need?
      - It smells bad
      - Can I put it in water?
      - There is gunk inside
      - How do I get the tarnish off?
      - My swab is stuck
      - How do I look after my instrument?

  - id: water
    title: water and gurgling
    keywords: >-
      gurgle, water key, spit valve, condensation, water inside, water out, empty water, empty spit,
      water hole, spit inside, spit out, drain, drip, popping, crackle, water in, spitty
    hints: >-
      water, spit, wet, moisture
    asks:
      - It makes a gurgling sound
      - How do I get the water out?
      - There is a bubbling noise
      - Spit keeps collecting inside
      - Water drips out of the holes
      - How do I use the spit valve?
      - It crackles and pops when I play

  - id: sticky-keys
    title: sticky keys
    keywords: >-
      key stuck, pad stuck, key click, pad noise, key stay down, key stay closed, key slow, key wont
      open, pad smack
    hints: >-
      pad, key
    asks:
      - My keys are sticking
      - A pad sticks shut
      - The pads make a smacking noise
      - One key won't come back up
      - How do I clean a sticky pad?

  - id: valves
    title: valve care
    keywords: >-
      valve stuck, valve oil, valve slow, rotor, piston, valve noise, restring, valve string, valve
      click, valve wrong, valve back, valve clank, button stuck, trigger stuck, valve air blocked,
      oil, lever stuck
    hints: >-
      valve
    asks:
      - My valves are sticking
      - How do I oil the valves?
      - A valve comes up slowly
      - Air won't go through after I oiled it
      - My rotor is frozen
      - Can I use cooking oil?
      - The valves are noisy
      - One of the buttons stays down

  - id: extra-valve
    title: the extra valve
    keywords: >-
      fourth valve, f attachment, trigger, thumb valve, double horn, compensating, notename side
      horn, f side, thumb key horn, thumb lever, extra valve, four valve, single double horn, which
      side use, attachment, notename side
    asks:
      - What is the fourth valve for?
      - When do I use the trigger?
      - How does a double horn work?
      - When do I switch sides?
      - What does compensating mean?
      - What does the thumb lever do?

  - id: hand-slide
    title: slide care
    keywords: >-
      slide slow, slide scratchy, slide cream, slide lubricate, slide oil, slide stuck, slide drag,
      slide smooth, slide gritty, slide catch, slide spray, hand slide, slide rough, slide grind
    hints: >-
      slide
    asks:
      - My slide is sluggish
      - What do I put on my slide?
      - How do I lubricate the slide?
      - The slide catches in one place
      - My slide feels gritty

  - id: stuck-slide
    title: a stuck tuning slide
    keywords: >-
      tuning slide stuck, valve slide stuck, slide stuck, slide grease, third slide stuck, tube
      stuck, slide pull cant
    asks:
      - My tuning slide won't move
      - The third valve slide is seized
      - I can't pull a slide out
      - What grease do the slides need?

  - id: stuck-mouthpiece
    title: a stuck mouthpiece
    isDominant: true
    keywords: >-
      mouthpiece stuck, mouthpiece remove cant, mouthpiece cant out, mouthpiece wont out, mouthpiece
      wont off, mouthpiece cant off, puller, pliers mouthpiece
    asks:
      - My mouthpiece is stuck
      - I can't get the mouthpiece out
      - Can I use pliers on the mouthpiece?
      - I banged the mouthpiece in and it won't budge

  - id: mouthpiece
    title: choosing a mouthpiece
    keywords: >-
      mouthpiece size, mouthpiece buy, mouthpiece which, mouthpiece upgrade, mouthpiece new,
      mouthpiece best, mouthpiece change, mouthpiece bigger, mouthpiece metal, mouthpiece recommend,
      mouthpiece switch, mouthpiece better, mouthpiece jazz, mouthpiece good, mouthpiece shallow,
      mouthpiece different, 7c, 3c, 5c, 4c, 12c, tip opening, ligature buy, ligature better,
      ligature matter, headjoint upgrade, headjoint new, shank
    hints: >-
      mouthpiece, ligature
    asks:
      - Which mouthpiece should I use?
      - Is it time for a bigger mouthpiece?
      - What do the mouthpiece numbers mean?
      - Would a new mouthpiece help?
      - Does the ligature matter?
      - What is a good mouthpiece for jazz?

  - id: mouthpiece-pressure
    title: mouthpiece pressure
    keywords: >-
      pressure, press hard, ring lip, mark lip, push face, press mouthpiece, red ring, jam face,
      press lip, mash, circle lip
    asks:
      - I press too hard
      - How do I use less pressure?
      - I get a red ring on my lips
      - I push the mouthpiece into my face for high notes

  - id: buzzing
    title: buzzing
    keywords: >-
      buzz mouthpiece, buzz lip, free buzz, buzz practise, how buzz, cant buzz, buzz help, buzz
      exercise
    hints: >-
      buzz
    asks:
      - Should I buzz on the mouthpiece?
      - How do I buzz my lips?
      - Is free buzzing useful?
      - I can't get a buzz

  - id: mutes
    title: mutes
    isDominant: true
    keywords: >-
      mute, sordino, harmon, plunger, con sord
    asks:
      - Which mute should I buy?
      - What does con sordino mean?
      - My mute falls out
      - Why am I sharp with a mute in?

  - id: reed-choice
    title: choosing reeds
    keywords: >-
      reed strength, reed buy, reed brand, reed which, reed harder, reed softer, reed synthetic,
      reed plastic, reed number, reed size, reed best, reed move up, reed recommend, vandoren, rico,
      legere, reed medium, reed kind, reed type, reed beginner, reed stronger, reed good
    hints: >-
      reed
    asks:
      - What reed strength do I need?
      - When should I move up to a harder reed?
      - Which brand of reed is best?
      - Are plastic reeds any good?
      - What do the numbers on reeds mean?
      - Where do I get good reeds?
      - Is my reed too soft?

  - id: reed-care
    title: looking after reeds
    keywords: >-
      soak, reed last, reed mould, reed store, reed replace, reed chip, reed crack, reed break in,
      reed case, reed rotate, reed old, reed wet, reed warp, reed change often, reed dead, reed
      clean, reed worn, reed spot, reed broke, reed black, reed dry, reed leave, reed new when, reed
      throw, reed wavy, reed die, reed keep, reed split, reed lifespan, reed green
    hints: >-
      reed
    asks:
      - How do I look after my reeds?
      - When should I replace a reed?
      - How long should I wet it for?
      - My reed has a chip in it
      - My reed has gone mouldy
      - How do I break in a new reed?
      - Can I leave the reed on?
      - My reeds keep dying

  - id: reed-adjusting
    title: adjusting reeds
    keywords: >-
      reed adjust, reed scrape, reed make own, reed knife, reed sand, reed clip, reed fix, reed
      wire, reed open too, reed closed, reed too hard, reed making, reed shave, reed resistant, reed
      stiff, reed opening, reed easier
    asks:
      - How do I adjust a reed?
      - Can I make a hard reed easier?
      - The tip of my reed has closed up
      - Should I make my own reeds?
      - How do I scrape a reed?
      - What do the wires do?

  - id: buying
    title: buying an instrument
    keywords: >-
      buy, rent, secondhand, upgrade instrument, brand instrument, new instrument, student model,
      professional model, intermediate model, yamaha, amazon, cheap instrument, instrument cost,
      wood plastic, better instrument, instrument worth, used instrument, open hole
    hints: >-
      brand, upgrade, cheap, expensive, price, cost
    asks:
      - Which instrument should I buy?
      - Is renting better?
      - Are cheap ones from the internet any good?
      - When should I upgrade?
      - What should I check on a used one?
      - Which brand is best?
      - Is a wooden one worth the money?

  - id: repair
    title: damage and repairs
    keywords: >-
      dent, dropped, repair, broken, bent, pad fell, pad leak, spring, screw, damage, crack wood,
      fell off, technician, crack body, crack joint, knocked, key loose, leak instrument, pad torn,
      sat on, cork fell, solder, stopped working
    hints: >-
      leak, broke, loose
    asks:
      - I dropped my instrument
      - Something is bent
      - A pad fell out
      - Does a dent matter?
      - I think there is a leak
      - A screw came loose
      - Some notes suddenly stopped working
      - Should I take it to the shop?
      - There is a crack in the wood

  - id: cold-weather
    title: playing in the cold or heat
    isDominant: true
    keywords: >-
      cold weather, freezing, winter, temperature, rain, cold outside, cold room, hot weather,
      humidity, snow, cold flat, cold play, carol, outdoor, heat, cold instrument, chilly, play
      outside, degree outside
    hints: >-
      cold, outside, weather, hot
    asks:
      - How do I play in cold weather?
      - Why am I flat when it is cold?
      - Can I play outside in winter?
      - Will rain damage it?
      - Does heat affect tuning?
      - We are playing carols outdoors

  - id: travel
    title: travel and storage
    keywords: >-
      plane, fly instrument, flight, airline, travel, leave car, store instrument, storage, gig bag,
      hard case, insurance, in car, luggage, leave stand, locker, transport, flying
    hints: >-
      case
    asks:
      - Can I take it on a plane?
      - Is it OK to leave it in the car?
      - How should I store it?
      - Is a soft case safe?
