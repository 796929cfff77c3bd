topics:
  - id: eating
    title: food and drink
    keywords: >-
      eat play, eat before, drink play, drink before, brush teeth, gum, soda play, coffee play,
      lipstick, lip gloss, food before, eat practise, snack, drink practise, after lunch, sweets,
      candy, eat rehearsal, drink rehearsal, tea, juice, beer, milk, alcohol, soda, coffee drink,
      lunch, eat, drink, food, chocolate, fizzy, dinner play
    hints: >-
      meal, breakfast, supper, pop, coke, sugar, sugary, chips, crisps, mint, lemonade, energy drink
    asks:
      - Can I eat before playing?
      - Is it OK to drink fizzy drinks while I play?
      - Do I have to brush my teeth first?
      - Can I chew gum?
      - Is tea OK during rehearsal?
      - Band is straight after lunch
      - Will juice ruin the pads?
      - Can I have a beer at the gig?
      - Does milk affect playing?
      - Can I eat right before I play?
      - Do I really need to brush my teeth before playing?
      - Is it bad to drink coffee while practicing?
      - Can I play with gum in?
      - Band is right after lunch, is that bad for my horn
      - What can I drink during rehearsal?
      - Is Gatorade ok while playing?
      - Will candy mess up my pads?
      - Should I rinse my mouth after snacks?
      - I burp when I play after a big meal
      - Is a glass of wine before rehearsal ok?
      - What foods should I avoid before playing?
      - Is it ok to eat before band?
      - Can I drink soda while I play?
      - Do I need to brush before playing?

  - id: dry-mouth
    title: a dry or wet mouth
    keywords: >-
      dry mouth, saliva, chapped, lip dry, lip balm, drool, too much spit, chapstick, cotton mouth,
      mouth water, dry throat, mouth fill spit, swallow, mouth spit, salivate, lip crack dry,
      vaseline
    hints: >-
      parched, thirsty, slobber, dehydrated
    asks:
      - My mouth goes dry when I play
      - I make too much saliva
      - My lips are chapped
      - My mouth fills with spit
      - My tongue is like sandpaper on stage
      - I keep needing to swallow
      - Which lip balm is best?
      - My mouth gets so dry when I play
      - I get cotton mouth
      - I have way too much spit in my mouth
      - My lips are dry and peeling
      - Can I wear chapstick when I play?
      - I drool when I play
      - I have to stop and swallow all the time
      - My lips get chapped in winter
      - My mouth waters a lot
      - How do I keep my mouth from drying out?
      - My mouth dries up when I perform
      - Too much saliva when I play
      - What do I do about chapped lips?

  - id: illness
    title: playing when unwell
    keywords: >-
      sick play, ill, have cold, got cold, asthma, cold sore, wisdom teeth, cough, covid, fever,
      surgery, pregnant, blocked nose, dentist, im sick, tooth out, allergy, sick practise, unwell,
      lost tooth, loose tooth, infection, runny nose, filling, hay fever, blood pressure,
      medication, operation, inhaler, sinus, poorly, bronchitis, with a cold, have a cold, smoking,
      vape, the flu, have flu, with flu
    hints: >-
      strep, virus, bug, congested, phlegm, mucus, pneumonia, tonsils, dentures, crown, implant
    asks:
      - Should I play when I am ill?
      - I have a cold
      - Can I play with asthma?
      - How soon can I play after having a tooth out?
      - I am getting over a chest infection
      - I have a runny nose, should I skip today?
      - I am having a filling tomorrow
      - Is playing safe with high blood pressure?
      - I have hay fever
      - Can I play when I'm sick?
      - I have a stuffy nose and a cough
      - Getting my wisdom teeth out, when can I play
      - I have asthma, can I still do band
      - Just had covid and I'm getting back to it
      - Should I practice with the flu?
      - I have a cold sore
      - Is it ok to play while pregnant?
      - I'm home sick with a fever
      - I'm having my tonsils out
      - My allergies are bad this week
      - Does vaping affect playing?
      - I have COPD or a heart condition, is it ok to play
      - Should I still play if I have a cold?
      - I'm sick, should I skip practice
      - How long after wisdom teeth removal can I play?

  - id: hearing
    title: protecting your hearing
    keywords: >-
      earplug, ear plug, hearing damage, hearing protect, hearing loss, ear protect, go deaf, bad
      hearing, ear damage, deafening, bad ear, loud ear, my hearing, hearing aid
    hints: >-
      ears, decibel, cymbals, percussion, earmuffs
    asks:
      - Should I wear earplugs?
      - Can playing damage my hearing?
      - I sit in front of the drums and it is deafening
      - Is the piccolo bad for my ears?
      - How do I protect my ears?
      - Band is so loud, is it bad for my ears
      - What earplugs are good for musicians?
      - The trumpets are right behind my head
      - Can I lose my hearing from band?
      - I wear hearing aids
      - How do I play with earplugs in?
      - Should I use ear protection when practicing in a small room?
      - The drumline is deafening
      - Should I be wearing ear plugs in band?
      - Is playing bad for my hearing?
