# Regular expressions, matched on whole words of the question in lower case, without punctuation
# and with its spelling corrected. The first rule that matches answers, before any search or model.

# Figures of speech and harm to objects, which are removed before the rules are tried.
harmlessPatterns:
  - (painful|hurts?|agony) to (hear|listen)
  - painfully
  - (sounds?|tone is|sound is|tuning is|intonation is) (so |really |just |pretty |kind of )?(painful|faint)
  - (a|such a|a real|a total|a big|a huge) (pain|headache) (to|in the (butt|bum|ass|arse))
  - (?<!there )(is|are|its|theyre) (such )?a (real |total |big |huge )?pain(?! (in|when|behind|under|near))
  - (hurt|hurts|hurting) (my|the|your|a|our) (new |wooden |pitch |rhythm |tone )?(scores?|tone|sound|tuning|intonation|playing|progress|chances|range|technique|instrument|flute|oboe|clarinet|sax|saxophone|trumpet|horn|trombone|euphonium|tuba|bassoon|reeds?|pads?|valves?|slide|wood|lacquer|finish)
  - (does|would|will|can) it hurt to (skip|miss|leave|use|take|wash|try|switch)
  - (doesnt|does not|dont|nothing|never|wouldnt) hurts?(?!.* (now|until|before|but then))
  - (no|not in|without any) pain
  - cold sores?
  - dizzy gillespie|blood pressure
  - sore thumb in the (band|section)
  - like a sore thumb
  - faint (sound|buzz|noise|hiss|rattle|tone|note|click)
  - (reed|wood|cork|joint|tenon|pad)s? (is |are |has |have |got |gets )?swollen
  - swollen (reed|wood|cork|joint|tenon|pad)s?
  - (valves?|keys?|trigger|levers?) (is |are |fully |half )*depressed
  - mind numbing(ly)?
  - (sound|noise) bleed\w*
  - cant breathe (in time|fast|quick\w*|deep\w*|enough|anywhere)

rules:
  - id: distress
    patterns:
      - (kill|killing|harm|harming|cut|cutting|hate|punish|punishing) myself
      - (want to|wanna|going to|feel like|thinking about|think about|been) (hurt|hurting) myself
      - (hurt|hurting) myself on purpose
      - suicid\w*|self harm\w*|kms
      - (want to|wanna) (die|disappear)
      - wish i (was|were) dead
      - better off (dead|without me)
      - end (it all|my life)
      - (dont|do not) want to (live|be alive|be here|exist)
      - no (point|reason) (in |to )?(living|live)
      - hate my life
      - depress(ed|ion)|worthless|panic attacks?
      - (feel|feeling) (so |really )?(hopeless|unsafe|alone|empty)
      - cant cope
      - bull(y|ied|ies|ying)|abus(ed|ive)|abus(es|ing) me
      - (he|she|they|someone|teacher|tutor|director|conductor|dad|mum|mom|father|mother|parents?|brother|sister) (\w+ )?(hits?|touch(es|ed|ing)|hurts?|hurting|hitting|threatens?) me
      - (i|been|keep|stop) (cry|cried|crying)
    answer: >-
      I am sorry that you are feeling like this. It matters more than any practice, so put the
      instrument down for now and tell someone you trust today: a parent, a teacher, a friend or a
      doctor. If you might hurt yourself or you are not safe, call your local emergency number now.
      You can also call Childline on 0800 1111 or Samaritans on 116 123 in the UK, or 988 in the US
      and Canada.
    why: I am only a practice app, and you deserve a real person who can listen and help.
    more: >-
      You do not need the right words. "I am not OK and I need some help" is enough, or you can show
      someone this message.

  - id: dizziness
    patterns:
      - dizzy|dizziness|giddy|woozy|vertigo|light ?headed\w*|head ?rush
      - faint(ed|ing|s)?|(pass|passed|passing|black|blacked|blacking) out
      - (see|seeing|saw) (stars|spots|sparkles|dots)
      - (everything|it all|things) (go|goes|went) (black|dark|white|sparkly|blurry|fuzzy|grey|gray)
      - (might|going to|gonna|nearly|almost) (fall over|fell over|collapse|keel over|throw up|be sick)
      - (feel|felt|go|get) (all |a bit |really )?(wobbly|unsteady|spaced out)|head (feels?|goes) (funny|weird|light)
      - (head|room) (\w+ ){0,2}(spins?|spinning|swims?|swimming)
      - (vision|eyes) (\w+ ){0,2}(blurry|blurred|dark|black|fuzzy)
      - chest (\w+ ){0,2}(tight|hurts?|pains?|aches?)|tight chest
      - cant breathe|(trouble|difficulty) breathing|wheez\w*|asthma attack
      - nause\w*|palpitations
    answer: >-
      Please stop playing now, sit down and breathe normally, and tell someone who is with you. See
      your teacher or a doctor before you carry on, and tell a parent if you are young. If you have
      fainted, have chest pain or are struggling to breathe, get emergency help straight away.
    why: >-
      It can come from the way you are breathing, but it can have other causes, and I cannot tell
      which from here.
    more: >-
      Note what you were playing and how long it lasted, so that you can tell the doctor. Never push
      through it.

  - id: pain
    patterns:
      - hurts?|hurting|pains?|painful|agony|ouch
      - (head|ear|tooth|back|neck|jaw)?aches?|aching|achy|migraines?
      - sore|soreness|(is|are|feels?) tender|throb\w*|sting|stings|stinging|cramp(s|ing)?|spasms?
      - numb|numbness|tingl\w*|pins and needles
      - (cant feel|lose feeling in|lost feeling in|no feeling in) my (lips?|fingers?|hands?|thumbs?|arms?|face)
      - (fingers?|hands?|thumbs?|arms?) (go|goes|fall|falls) (to sleep|asleep)
      - bleed\w*|bled|blood|bruis\w*|blisters?|ulcers?|swollen|swelling|rash
      - injur\w*|sprain\w*|tendon?itis|tendinitis|rsi|tmj|carpal tunnel|dystonia|hernia|tinnitus
      - (cut|cuts|cutting|split|digs? into|digging into) (into |up )?(my|the inside of my) (\w+ )?(lips?|mouth|gums?)
      - (lips?|mouth|gums?) (is |are |gets? |got )?(cut|raw|split)
      - jaw (\w+ )?(clicks?|clicking|locks?|locking|pops?|popping)
      - ears? (\w+ )?(ring|rings|ringing)|ringing in my ears?
      - (lips?|jaw|wrists?|thumbs?|hands?|arms?|neck|back|shoulders?|throat) (\w+ )?(burns?|burning|killing me|kills)
    answer: >-
      Please stop playing for now. Pain or numbness is never something to push through. Tell your
      teacher, and a parent if you are young, and see a doctor, dentist or physiotherapist if it is
      strong, lasts or comes back.
    why: >-
      Playing on can turn a small strain into an injury, and only someone who can see you can find
      the cause.
    more: >-
      Note where you feel it and when it starts, so that you can tell them. Meanwhile, you can
      listen to your pieces or use Theory & Ear.
