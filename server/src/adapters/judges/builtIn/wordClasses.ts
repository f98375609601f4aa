import { stemmer } from 'stemmer';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

function createStemSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/).map(stemmer));
}

export const NEGATION_WORDS = createWordSet('not no never nothing none without neither nor zero');

export const CLAUSE_START_WORDS = createWordSet(
  ', . if then so but because since means mean proves prove unless otherwise which while when and rules clears confirms would',
);

export const FUNCTION_WORDS =
  createWordSet(`, . a an the this that these those it its i me my we our
  you your he she they them their is are was were be been being am do does did doing have has had will
  would could should can may might must of to in on at by for from with as into onto about and or but
  if then so because since while when where which what who how why whether than there here also just
  not no never nothing none without neither nor any some all each every very too up out get gets going
  want see make sure let like only still even really s d`);

export const HEALTHY_STEMS = createStemSet(`good fine ok normal healthy clean clear correct proper
  steady smooth solid tight hold pass work intact eliminate innocent quiet dry strong equal match
  firm free full perfect stable within undamaged freely properly correctly smoothly normally evenly snug secure
  elsewhere unlikely shiny silent accurate spotless crisp bright strongly fully cleanly true easily exclude`);

export const FAULTY_STEMS = createStemSet(`bad faulty fault fail failure worn wear broken leak loose
  weak dead shot junk toast stuck stick plugged clogged restricted restriction blocked corroded
  corrosion cracked bent warped burnt burned blown damaged wrong problem culprit condemn blame short
  seized bind drag slip dirty torn noisy rough play defective contaminated kinked collapsed replace
  sloppy rusty pinched split glazed scored frayed chafed crushed missing erratic uneven poor
  sag sink creep drift wobble slop gritty notchy pitted grind bubble debris sludge wet drip seep bypass
  dropout glitch melted starve jam hang spongy overheat trapped suspect guilty dim crusty
  oily chipped blister dent foam milky dirt arcing stall misfire`);

/** Words whose polarity is not that of their stem. */
export const POLARITY_BY_WORD: ReadonlyMap<string, number> = new Map([
  ['sealed', 1],
  ['sealing', 1],
  ['block', 0],
  ['plug', 0],
  ['plugs', 0],
  ['replaced', 0],
]);

export const HIGH_STEMS =
  createStemSet(`high higher highest more above over rise raise increase big bigger
  large excess excessive hot hotter warm fast faster climb rich positive long longer lot much most greater huge hottest loudest plenty`);

export const LOW_STEMS =
  createStemSet(`low lower lowest less below under fall decrease reduce small smaller
  little cold colder cool slow slower lean negative tiny least fewer barely coldest coolest quietest`);

export const INFERENCE_STEMS = createStemSet(
  'mean prove point rule clear confirm condemn eliminate suggest indicate tell implicate blame',
);

/** Diagnostic vocabulary that fits any test of any case. */
export const GENERIC_STEMS =
  createStemSet(`test check inspect measure look find found verify confirm
  rule eliminate narrow down isolate prove show tell know mean help need move try think run step next
  first start reading result specification limit range within normal good bad fine ok right wrong work
  pass fail fault faulty cause problem issue symptom complaint concern culprit suspect part component
  system thing something anything else possible possibility likely logical quick easy way`);

export const ABSOLUTE_WORDS = createWordSet(`always never only every all any whole entire everything
  must guarantees definitely automatically exactly completely proves too also`);

export const ANTONYM_PAIRS: readonly (readonly string[])[] = `high/low higher/lower more/less
  above/below good/bad open/closed hot/cold rich/lean positive/negative fast/slow loose/tight
  rise/fall raise/lower increase/decrease large/small before/after left/right front/rear wet/dry
  strong/weak inner/outer intake/exhaust same/different connected/disconnected inlet/outlet
  clean/dirty smooth/rough upstream/downstream internal/external apply/release bright/dim`
  .split(/\s+/)
  .map((pair) => pair.split('/'));
