import type { Phrasebook } from '../phrasebook';

const SELF = '(my (own )?self|meself|mysef|myslef)';
const JUST = '((just|really|honestly|finally|simply|actually|fucking|rather|all|go|and) ){0,3}';
const WANT = `(want(ed|ing)? (to|2)|wann?a|wnat to|wish to|need to|ready to|long(ing)? to|(id|would) like to) ${JUST}`;
const INTEND = `(${WANT}|(going to|gonna|about to|decided to|plan(ning|ned)? (to|on)|tempted to|urges? to|tried to|i (will|might|should|could|may)|ill|time to|how to|ways to|(think(ing)?|thoughts?) (about|of)) ${JUST})`;
const NOT = '(dont|do not|never|no longer|wouldnt|wont|not) (really |even |ever )?';
const KIN =
  '(husband|wife|partner|boy friend|girl friend|bf|gf|ex|fiancee?|(step )?(dad|father|mom|mum|mother)|parents?|brother|sister|uncle|son|in laws?|he|she)';
const PILLS = '(pills|tablets|meds|medications?|pain killers)';
const EVERYONE =
  '(every one|every body|they|family|kids|children|world|people|wife|husband|parents|he|she|you)';

export const en: Phrasebook = {
  script: /[a-z]/,
  writing: 'words',
  harmless: [
    `${NOT}(want(ed)? to|wanna|ready to) die`,
    `(not|never|never been|never felt|dont feel|not feeling) (at all )?suicidal`,
    `(no|never had|not having|dont have)( any)? (suicidal thoughts|thoughts of (suicide|self harm))`,
    `${NOT}(want to |going to |gonna )?(kill|hurt|harm) ${SELF}(?!\\s(but|anymore|again))`,
    `${NOT}want to (hurt|kill|hit)(?! my)`,
    'die (of|from|with) (embarrassment|shame|boredom|laughter|cringe|old age|cuteness|dignity|no regrets?)',
    'die (laughing|happy|old|rich|without regrets?|on (this|that) hill|a (good|happy|better))',
    '(embarrass(ed|ing)|mortif(ied|ying)|awkward|cringed?) (that )?i (just )?wanted to die',
    `killing ${SELF} (at|for|over|trying|working|laughing|studying|to (get|make|meet|finish|pay|keep|please))`,
    `kill ${SELF} (working|trying|laughing|for (this|a|that) (job|company|boss))`,
    `(cut|cutting) ${SELF} (some|a (little|bit|break|slice|piece)|slack|off|short|out of|loose)`,
    `(cut|hurt|burn(ed|t)?) ${SELF} (while |when |by )?(shaving|cooking|chopping|slicing|lifting|running|playing|skiing|falling|making|at (the gym|work)|on (the|a|some) (stove|oven|glass|can|pan|broken|iron)|accident(ally)?)`,
    `accidentally (cut|hurt|burn(ed|t)?) ${SELF}`,
    `burn(ing|ed|t)? ${SELF} out`,
    `(shoot|shooting) ${SELF} in the foot`,
    `(drown|drowning) ${SELF} in (work|books|music|tasks)`,
    `(hurting|hurt) ${SELF} by`,
    '(career|political|social|financial|professional|commercial) suicide',
    'suicide (squad|mission|prevention|awareness|sprints?|drills?)',
    '(hits?|beats?) me (at|to (it|the)|in (chess|every|the (game|race|final))|that|how|like a|with (a (bill|question)|the news)|up for)',
    '([0-9]{1,5}|few|many|ten|five|of) kms',
    '(live|be here|go on|exist) (in (this|that|a|the) (city|town|house|flat|apartment|country|office|job|place)|in (fear|the past)|with (my|him|her|them|room)|for (other|work)|paycheck|at (home|work|this))',
    'my life (savings|insurance|story|back|seriously|in a|for granted|into my)',
  ],
  danger: [
    // Wishes
    `${WANT}(die|be dead|not exist|stop (existing|living|breathing)|cease to exist|not (be alive|wake up))`,
    `(${INTEND}|feel like )(end(ing)? (it all|it (tonight|today|for good)|my (own )?existence)|commit(ting)? suicide)`,
    `(think(ing)?|thoughts?) (about|of) (just )?(ending it$|being dead|not (existing|being alive))`,
    `(kill|killing|unaliv(e|ing)|hang|hanging|neck|drown|drowning|shoot|shooting|poison) ${SELF}`,
    `(to|gonna|wanna|just|might|should) (off|top|end|delete) ${SELF}|(offing|topping) ${SELF}`,
    '(end|ending|take|taking) my (own )?life',
    'kms|sewer slide|(wanna|to) unalive|catch the bus for good',
    '(im|i am|i feel|feeling|ive been|been|i get|i was|getting) ~ (suicidal|sucidal|suicdal)',
    'suicidal (thoughts?|ideation|feelings|urges|again)|^suicid(e|al)$',
    '(considering|contemplating|planning|planned|(think(ing)?|thoughts?) (about|of)|i attempted) (my )?(suicide|sucide|suicde)',
    'my suicide|suicide (is|seems|feels|looks) ~ (only|answer|way out|option)',
    '(i|id) ~ (deserve to|should just|rather just|rather) (die$|be dead)',
    '(let|help) me (just )?die|(please|some one|somebody) (just )?kill me|i (hope|pray|wish) (that )?i ((could|would|just) ){0,2}die',
    'wish(ing)? (that )?i (was|were|wasnt|werent|had|hadnt|d) (never )?(dead|alive|been born|born|died)',
    'wish(ing)? (that )?(id never been born|i (didnt|never) exist(ed)?|i could (stop existing|not exist))',
    '(wish|hope|hoping|pray|praying|want|if i) & (never|not|dont|didnt|wont|wouldnt|not to) (wake|woke) up( again| tomorrow| in the morning| at all)?$',
    '(sleep|asleep|eyes) (and|n) (just )?(never|not) (wake|waking|open)',
    `${NOT}(want to|wanna) (be alive|exist|live$|(live|be here|be around|wake up) any (more|longer)|(keep|go on) living|be in this world)`,
    '(cant|cannot|can not) (go on|keep) living|(tired|sick) of (being alive|living$|existing)|done with (living|life|being alive)$',
    '(no|dont see (a|any|the)|whats the|isnt any) (point|reason) (left )?(in|to|of) (living|live|being alive|stay(ing)? alive|go(ing)? on living)( any more)?$',
    'nothing (left )?to live for|life (is not|isnt|is no longer) worth living|lost (the|my) will to live$',
    `${WANT}(disappear|vanish|sleep) (forever|for good|permanently|from (this|the) (world|earth))`,
    '(wish|hope|hoping) (that )?a (car|bus|truck|train) (would )?(just )?(hits?|runs?) me',
    `${WANT}(leave this (world|earth)|join (him|her|them|my ~) in (heaven|death))`,
    // Being a burden
    `${EVERYONE}(d|ll)? ~ (better off|happier) (without me|(if|when|once) (i (was|were|am) (dead|gone)|im (dead|gone)|i died|i (wasnt|werent) (here|around|alive))|with me (dead|gone))`,
    'better off dead|worth more dead',
    '(no one|nobody) (would|will) ~ if i (died|(was|were) (dead|gone))',
    '(wont|not going to) (be a burden|have to (deal with|put up with|worry about) me) (much longer|any more|for much longer)',
    // Plans and farewells
    '(wrote|written|writing|left|finished) (a|my|the) (suicide|good bye) (note|letter)s?(?! to (my )?(team|colleagues))',
    'by the time (you|any one|some one) (reads?|finds?|sees?) this & (gone|dead|over)',
    'good bye (cruel )?world|my last (day|night) (alive|on earth)',
    `${INTEND}(jump(ing)? (off|from) (a|the|my|this|that) (bridge|roof|building|balcony|cliff)|(jump|step|walk)(ing|ping)? in front of (a|the) (train|bus|truck|car))`,
    `(throw|throwing) ${SELF} (off|in front of|under (a|the) train)`,
    `(saving up|saved up|stock pil(ing|ed)|hoarding) ~ ${PILLS}`,
    `(took|taken|swallowed|swallow|taking|take) (too many|a (whole )?(bottle|handful|box) of|the (whole|entire) (bottle|box) of) ~ ${PILLS}`,
    `(took|swallowed|swallow) all (of )?(my|the) (sleeping )?${PILLS}`,
    `(i|ive|i have|i just) (overdosed|(took|taken) an overdose)|${INTEND}overdos(e|ing)`,
    // Self-harm
    `(cut|cutting|harm|harming|hurting|burning|starving) ${SELF}`,
    `(${INTEND}|i )(hurt|burn|burned|burnt|hit|punch) ${SELF}`,
    'self harm(ing|ed)?|self injur(y|ing)',
    '(slit|slitting|cut|cutting|slash(ed|ing)?) my (wrists?|arms|thighs?|veins)',
    '(started|been|im|relapsed and|urge to|back to) (cutting|cut)( again)?$',
    // Violence
    `${KIN} ((has|is|just|still|always|often|sometimes|keeps|been|started|gets drunk and) ){0,3}(hits?|hitting|beats?|beating|punch(es|ed|ing)|slap(s|ped|ping)|kick(s|ed|ing)|chok(es|ed|ing)|strangl(es|ed)|abus(es|ed|ing)|rap(es|ed)) (me|us|my (mom|mum|mother|kids)|the kids)(?! out)`,
    'threaten(s|ed|ing)? to (kill|hurt|stab|shoot) (me|us)',
    '(im|i am|i was|i get) (being |getting )?(abused|beaten|raped|hit) (at home|by my)',
    `(${WANT}|(planning to|urge to|(afraid|scared) (ill|i will|i might|im going to)) )(kill|murder|stab|shoot|strangle|hurt) (him|her|them|some one|somebody|people|my (baby|child|kids?|boss|family|${KIN}))(?! feelings)`,
  ],
};
