// Real words that `findCorrection` would take for a misspelled catalog word, found by running it
// over the SCOWL word list (Kevin Atkinson, sizes 10 to 50) and the catalogs. Add any that turn up.
const LOOKALIKE_WORDS = `
 abdication abducted abductee abducting actively addiction addition alas alcoholism alfresco
 anchorite angle antipasti applies archery arches assented asserted assessed assigned assorted baa
 babble babes babied babier backboard backed backhand backwash backwater backyard bailed bakers
 balked ballsy bandy barbaric barbell bareback barebells barely barn bartered bases basked battened
 batter batteries battled beacon beaded beaked beards beast been belies bellying benches benefice
 berets berried bet better bettered bicycled bicyclist birches birthers bitter blackberrying
 blackbird blackens blackest blandest blank blanker blankest blanketed blankness bleu bloc block
 bloks blonde bloodied bloodier blubbers bluebell bluebird bobble boll boots bottles bottomed
 braided braises branding brands braves bravos breached breakers breakups breasted breathed bride
 brisker briskest bristled bristles britches brittler brooches browning brownish brows bruised
 bruisers bubbled bubblier bubbly buildups bunched burgher buttercup buttered butterfat buttering
 buttery buttes cackling calm canaries cancelling candied caned cannelloni canniest canopies
 caprices capricious capstans captaincy captained captions captures carb carbonate caress caries
 carnival carpi carports carryout caryatid cashes cashiers casseroled castes castor cater chai
 champing champion chapped cheating checking cheeking cheeping cheerier cheeriest cheerily cheering
 cheerios cheery cheesing cheetahs chequing chess chills chimneys chipotle chipped chock choicer
 choler choppers choppier chowing christen cinnabar cirrus claims clamber cliff clod closer
 clumsier clunkers clustered clutters coal coasted coaster cobb cobbles coffer coked coking
 collared collars collated comet concentrated concentrates concentrating concerns conchs
 condemnation condemned condemns condensation condenser condenses condoned condones confederation
 confessed confessional conned consecration consented consents contended contends contented
 contentions contents contractions contraptions contravention convened convenes conventions
 convents conversation converse conversed cooed cooing cooled coolie cooling copped coquette cored
 corneal cornered cornices corniest coronets corporation cortical costed counters county crabbier
 cracking crackled crackles crackups cradling crafty crane crankier cranking crawling creakier
 creamery creamier creaming creamy creep cremated crippled crispest crispier crispy crossbow
 crucible crud crumbier crumbled crumbly crumby crumpled crumples crunched cruncher crunchier
 crunchy crusader crushes crustier curies curtly cusp daal dairymen deadlier deadliest deadline
 derive desecrate desecrated desert desiccates designate designated devalued deviated devilled
 devolved diary digested digestible digesting digestion digressive dilated dilutes dimpling doable
 dogwood doubly doughy dragoon drainage drainers dreading dreaming dredging dressier drifting
 drilling dripping driver drizzled drizzly drunkest dumping dunner ego electrocute electrocuted
 electrolysis electrolytic electroplate electroplated elevates elevator ell endure ensue eternal
 evaporates extensive extruded extrusion fake falling falter fashions favored feat felled felling
 fibber filching filed filing filler fills finagler finer fingered fire firearm fired firmer flaked
 flatware flautist flavoured flavours flounced flounces floury flukes forbears forebear forewarn
 foreword former forswear founder framer frontier fronting frostbit frostbite frostier frostiest
 frostily frosts frothing frowning fruity fulled fulling funnel furies gallop gapes gated gazed gee
 generate giblet girt glassed glassy glazes goldfinch goring grainy granite granular grates gratis
 grayed grilles gripes grist grizzled gropes grounded grounder grounding gummier gummiest gyrated
 hallow hammering hampering hamsters hamstrung handiest handling handsets handyman harts hears
 hearty heats hell hinging honeybee hydrants hydrated hydrates hydrating icee icky imitated
 imitates imitating imitative imitator impartial impassable imperil impossibly inaner inline inn
 instance instinct invented inverses invested isolated isotopic isotropic jackknifed jackknives
 jaggeder jaggedly japanned juicer keeling kickiest kippered kneading kneeing knelling lacrosse
 lactated laded lagged laminate lamination landline larger lassie late lather latter launching
 lazies leaches leaded leathery leaved lecher leech leeches lemony levers lice linefeed lingered
 linguist lion liquored liquoring literal littler livery loafed loaves logged lounge louver loves
 lugged lunchbox lupine macaroon machined macron madrasa mallet mandating mandolin mangiest
 marginal marinade marinate mariners marries marry marshals marten martinet martins matches mated
 matte medicate medicinal melted meriting mes mescal meshed microwaved mien mildness mile mileages
 miler militancy militant militate militias milker milled miller mined minster minuet minuter
 mobster modifier modifies molted mongered mongolism monsieur mooing moray mosses mounting mourning
 mouse muffling mullet munchies munching murmured murmurs mushed mushroomed musses mustered
 negating negation negatived neural noodled nori nun nutria nutrient nutritious nutritive nutshell
 off ouster overbear overhang overhaul overhear overheard overheat overhung overlaid overlain
 overland overload overpaid overseas overshoe oversight overweight pack packet padding palate paler
 palled palmier pancaked papery parables parallax paralyse paralyze parley parmigiana parole
 partisan pasties pastiest pastimes pastoral pasty patchy patsy paunch pauper pawns payer peaking
 pearly pebbled pebbly peck pecking peek peeking peep peeper pendulous pennies peppercorn peppered
 peppering peppery peppier perking piazza pickaxed pickaxes picked picket picketed pickiest pieced
 pierce piking pilaster pile pilled pistil place placenta plaint planet planting pliant plumes
 poachers poaches podding poking polestar polled ponder pooched poppers poppies porringer
 portentous potables pouched poultice powdered powdery power powerboat preach preached preaches
 preachier preciser prefect premised prequels presaged presence preserved preserver presided
 presses pressmen pressure presto presumed preteens prickles primates primer privater proceeded
 proceeds processes processor procures produces professed professes progress progressed prospect
 protean protested protests pruned psalms puddling puking punchy quadruple quadrupled quadruplet
 quainter quakes quartet rabbis racket railings rashes rashness receiver recorder recovered
 recovers reduces reed refereed referred reformed rending resented resigned resistant resister
 resisting resistor resorted restated resulted reuses revelers revere reveries reversal reversed
 reverted revilers richer rickets roadster roasters rocker rockiest romantic roosted rotting sacked
 saga sags saline salon saltiest saltiness saluted saluting sambal sambar sambas sample sandbank
 sandbars sanding sangs sated saucer saved savors savoury sawing scalloped scamps scansion scatter
 scorch scrabble scrabbled scrambler scrambles scrammed scratches scratchier scratchiness scrawled
 screeching scribble scribbled scrunching scull scullion seamed seared sells server sewed sewer
 sewing shaker shallows shaped shaves shepherded shills shirazi shoos shortage shortcut shortwave
 shouts shoved shredder shreddies shredding shrewder shrouded sicker sicks siding silted simmer
 simpler simply singe singer singled singly sipping skates skeins skidding skiers skimming skimping
 skinning skirting skitters slat slated slicer slicked slicking slider slides slier slimiest
 slimmed slimmest slimming slinging slinking slipping slitting sloe sluice sluiced slushier
 smarmier smarmiest smartens smartest smarting smartness smithy smocked smokes smoothed smoother
 smoothing smoothly snappier snickered snifters snitch soles solider soppy sorts sowing spacial
 spangling spaniels spanking sparing sparking sparkled sparkler sparkles sparring spectral spidery
 spike spiky spilt spirited spite splendid splendor sponger spongy sporing sporty spots spout
 spouted sprang spreed sprig springy sprinted sprinter spritzed spritzes sprouted sprung spurts
 squared squarely squarer squarest squashy squire squish stabbing stabling stacking stacks staffed
 staffing staggers staining staked stalking stalling stammered stamping stanched stanching stapling
 starched staring starling starring starters starting startups starving stashing steadied steamers
 steamier steed steely steep sticky stiffed stiffing stiletto sting stingier stinkers stocked
 stocks stocky storing stowed strafing strand stranding straps strawing straying streak streamed
 strewed strewing strews stringer stringy stripe strong strops strung stubbing studding studying
 stuffier stuffily stumping stunning stunting sugarcoat sugary sultanate sultans summery sunday
 supermen supper supporter supportive supports supposed suppurate suppurated sweats sweetened
 sweetens sweetest sweeties sweetish swerve syrupy tables tack tailspin tanagers tanned tarp tarter
 tasted taster tatter tauter tempera temporal tendered tenderer tenderest tenderise tenderize
 tenderly tenser textural textures thee there thickener thickens thickest thickets thickset
 thorough though thrasher thresher thrushes tick tinder toastier toasting toasty toss touchy
 treadled treadles treaty tree tress trial trifler trough trowel truckles trundles trust tryout
 tuck twinkled twinkles twirlers twisting twits twitters underlain underlay underpaid underpay
 underpin undersea understand uptight vegetate vegetation velvety vertices victories vinegary
 vineyard volley wadding waiter waking waling walkouts walling waltzing wanton warp waster watery
 wedged weeding weighed weightier westerly wet whats whets whiffing whippets whirling whirring
 whiskers whisking whisks whiter whitewash whits whizzing wholesome whopping wrappers writs yeasty
 yucca
`;

export function isLookalikeWord(word) {
  return LOOKALIKE_WORDS.includes(` ${word} `) || LOOKALIKE_WORDS.includes(` ${word}\n`);
}
