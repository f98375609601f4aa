/** Each entry is `abbreviations = expansion`. Cases and reasons are expanded alike. */
const SHORTHAND_TABLE = `
r/o ro = rule out; w/o wo = without; w/ w = with; b/c bc cuz coz cos bcuz = because; b4 = before;
a/c = ac; p/s ps = power steering; a/t = automatic transmission; thru = through; b/w btwn = between;
ck chk chck = check; cking chking = checking; shld shud = should; wld = would; cld = could;
prob prolly probly = probably; pls plz = please; u = you; ur = your; abt = about; ovr = over;
gonna = going to; wanna = want to; gotta = got to; im = i am; ive = i have; thats = that is;
whats = what is; theres = there is; theyre = they are; idk dunno = i do not know; vs = versus;
cant cannot = can not; wont = will not; dont = do not; doesnt = does not; didnt = did not;
isnt aint = is not; arent = are not; wasnt = was not; wouldnt = would not; couldnt = could not;
shouldnt = should not; hasnt = has not; havent = have not; okay = ok; gd = good; ng = bad;
hi = high; lo = low; 1st = first; 2nd = second; 3rd = third; 4th = fourth; 5th = fifth;
batt bat batty = battery; alt generator = alternator; gnd grnd grd = ground; pwr = power;
v volt volts vdc = voltage; vd vdrop = voltage drop; amp amps amperage = current;
res ohm ohms = resistance; ckt circ = circuit; conn conns = connector; cont = continuity;
pos = positive; neg = negative; sw = switch; sol = solenoid; sig = signal; ref = reference;
dvom dmm multimeter voltmeter = meter; schematic = diagram; mod = module; ecm ecu = pcm;
dtc dtcs = code; tsb tsbs = bulletin; cel mil = check engine lamp; light lights = lamp;
snsr sens = sensor; wss = wheel speed sensor; ckp = crank sensor; cmp = cam sensor; o2 = oxygen;
ect = coolant temperature sensor; tps = throttle position sensor; ltft stft = fuel trim;
eng = engine; cyl cyls = cylinder; inj injs = injector; ign = ignition; exh = exhaust; vac = vacuum;
camshaft = cam; crankshaft = crank; hg = head gasket; gskt = gasket; rad = radiator;
tstat stat = thermostat; temp temps = temperature; fp = fuel pressure; psi pres = pressure;
trans tranny xmsn = transmission; tc conv = converter; vb = valve body; atf = transmission fluid;
tcase = transfer case; diff = differential; brg brgs = bearing; synchro synchros = synchronizer;
ujoint ujoints = universal joint; driveshaft = drive shaft; mc = master cylinder; cal = caliper;
whl whls = wheel; strg = steering; susp = suspension; bj = ball joint; algn = alignment;
lf = left front; rf = right front; lr = left rear; rr = right rear; lh = left; rh rt = right;
frt = front; drv = driver; freon refrig = refrigerant; cond = condenser; lvl = level; fld = fluid;
cust = customer; veh = vehicle; svc = service; diag = diagnosis; spec specs = specification;
hwy = highway; spd = speed; vibe vib = vibration; adj = adjustment; info = information;
hv = high voltage; lk = leak; leakdown = leak down; comm comms = communication; hyd = hydraulic`;

export const SHORTHAND_EXPANSIONS: ReadonlyMap<string, readonly string[]> = new Map(
  SHORTHAND_TABLE.split(';').flatMap((entry) => {
    const [abbreviations = [], expansion = []] = entry
      .split('=')
      .map((side) => side.trim().split(' '));
    return abbreviations.map((abbreviation) => [abbreviation, expansion] as const);
  }),
);
