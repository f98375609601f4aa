import { stemmer } from 'stemmer';

/** Each entry lists words that can stand for one another, then after a slash their opposites. */
const THESAURUS_TABLE = `
high higher highest above over excessive elevated / low lower lowest below under insufficient;
more greater extra most much lot plenty / less fewer least little barely hardly;
rise rose raise increase climb grow build gain jump spike / fall fell drop decrease reduce lower sag dip sink fade shrink lose collapse;
large larger big bigger huge wide wider / small smaller tiny narrow narrower slight;
long longer / short shorter; thick thicker / thin thinner; heavy heavier / lighter;
hot hotter hottest warm warmer heat overheat cook / cold colder coldest cool coolest chill;
fast faster quick quicker quickly rapid / slow slower slowly sluggish lazy lag;
strong stronger powerful / weak weaker tired feeble; bright brighter / dim dimmer dark;
hard harder stiff firm solid / soft softer spongy mushy squishy easy easier easily;
good fine ok normal healthy proper correct intact / bad faulty fail failure defective junk shot dead broken damaged ruined wrong;
connected attached joined linked hooked touch contact together / disconnected separated detached unplugged unhooked isolated apart gap;
closed shut complete continuous unbroken / open incomplete gap break broken interrupted cut;
same equal identical alike match similar share / different unequal mismatch uneven separate vary;
steady stable constant stay hold remain keep maintain unchanged / change vary drift creep wander fluctuate erratic sink drop;
seal hold / leak seep weep drip escape bleed bypass ooze spill loss lose;
tight snug secure torqued / loose slack play wobble wiggle sloppy slop rock;
free freely / stuck stick bind seized frozen jam hang drag catch lock;
flow pass / blocked plugged clogged restricted choked obstructed pinched kinked stop;
clean shiny / dirty contaminated gunk crud sludge debris grime deposit fouled;
smooth smoothly / rough gritty notchy pitted scored bumpy; straight flat / bent warped crooked twisted runout;
quiet silent / noise noisy loud sound squeal hum whine growl rattle;
wet damp soaked moisture / dry; full filled overfilled / empty drained discharged;
inner inside internal internally inboard / outer outside external externally outboard;
inlet input intake enter / outlet output exhaust exit leave; before earlier early / after later late;
apply engage grab clamp grip squeeze / release disengage slip; push press shove / pull suck draw;
add install / remove delete; expand swell stretch / contract shrink; absorb / reflect;
allow let permit / prevent stop block; present exist persist continue remain / absent missing lack gone disappear vanish quit stop;
live energized powered charged / dead discharged disabled; better best improve help / worse worst hurt;
new fresh / old aged; rich / lean; positive / negative; left / right; front / rear;
top upper / bottom; upstream / downstream; series / parallel; advance / retard; attract / repel;
conductor / insulator; melt thaw / freeze ice; boil evaporate / condense; near closer / far farther;
safe safely harmless / danger dangerous hazard risk hurt injure injury harm;
fuel gas gasoline; coolant antifreeze water; fluid oil liquid lube lubricant grease;
voltage power electricity juice energy feed supply; wire wiring harness cable lead strap;
circuit path pathway loop route; connector plug terminal pin socket; lamp bulb;
pcm computer module controller brain bcm tcm; software calibration program flash update;
sensor sender; scan scanner reader; scope oscilloscope waveform pattern trace;
meter gauge tester needle dial; reading number value measurement data; code stored logged memory;
engine motor; vehicle car truck van suv; transmission gearbox transaxle; rotor disc; pad lining shoe;
hose line tube pipe; cylinder hole chamber; gasket seal; catalyst cat converter; blower fan;
bolt nut fastener screw; shock strut damper; bushing rubber mount; chassis frame body;
tire wheel; axle shaft halfshaft; filter screen strainer; reservoir tank bottle; injector nozzle;
vacuum suction suck; pressure force push squeeze compression; air bubble airflow; smoke vapor fume steam;
corroded corrosion rust rusty oxidized; worn wear chewed eaten; cracked split torn tear rip snapped;
burnt burned blown fried cooked scorched melted; chafed rubbed scraped frayed; electrocute shock zap;
vibration shake shudder shimmy wobble pulsation; misfire miss stumble skip; stall die quit;
rotate spin turn roll; move movement travel motion slide; spray squirt splash; speed rpm rev;
load strain demand effort; level amount quantity volume; clearance gap space room;
complaint concern symptom problem issue trouble fault; customer owner driver;
verify confirm duplicate reproduce recreate; inspect look eyeball peek examine watch; listen hear heard;
measure check test; show tell reveal indicate; locate find pinpoint isolate spot identify;
cause create produce generate; affect influence impact effect control; contain include;
replace swap substitute; repair fix; need require; intermittent sometimes random occasionally;
specification limit range supposed; part component piece unit; aftermarket accessory gadget device`;

function buildRelations(): Map<string, Map<string, number>> {
  const relations = new Map<string, Map<string, number>>();
  for (const entry of THESAURUS_TABLE.split(';')) {
    const members = entry.split('/').flatMap((side, sideIndex) =>
      side
        .trim()
        .split(' ')
        .map((word) => ({ stem: stemmer(word), sideIndex })),
    );
    for (const { stem, sideIndex } of members) {
      const related = relations.get(stem) ?? new Map<string, number>();
      for (const other of members) related.set(other.stem, other.sideIndex === sideIndex ? 1 : -1);
      relations.set(stem, related);
    }
  }
  return relations;
}

const RELATIONS = buildRelations();

/** Maps `stem` and its synonyms to 1, and its antonyms to -1. */
export function getRelations(stem: string): ReadonlyMap<string, number> {
  return RELATIONS.get(stem) ?? new Map([[stem, 1]]);
}
