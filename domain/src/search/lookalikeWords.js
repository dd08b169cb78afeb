// English words that `findCorrection` would take for a misspelled catalog word, found by running it
// over the SCOWL word list (Kevin Atkinson, sizes 10 to 50). Add any other that turns up.
const LOOKALIKE_WORDS = `
 abdication abducted abductee abducting anchorite applies archery arches assented asserted assessed
 assigned assorted baa backboard backed backhand backwash backwater backyard bailed bakes baled
 balked barely barn bases basked batter beacon beaked beams beast beret berried bet better bitter
 blackberrying blackbird blubbers bluebell bluebird bluer bride brier brisker briskest browning
 brownish brows bruisers burgher buttercup buttered butterfat buttering buttery buttes caked calm
 cancelling caned carbs caries cashes cashiers chapped chars cheat cheerier cheeriest cheery chills
 chipped choppers choppier closer coal coffer coked condemnation condensation confessional conned
 contentions contravention conventions conversation cooed cooled coolie copped corneal crabbier
 crackled crackles crackups crane crankier creamy crispy crossbow crud cruncher crunchy crusader
 crushes crustier cured curies dares dated deadlier deadliest deadline desecrate desecrated
 desiccates designate designated doable doubly drainage drainers dread dreading dreaming dredging
 dressier drunk dwelt elevates elevator extensive extruded extrusion fake feat filler finagler
 finer fingered fire firearm fired firmer flaked flatware floury flout flukes flyer forbears
 forebear forewarn former forswear framer fruity funnel furies gapes gee giblet girt granular
 grilles gripes grist grizzled gropes hallow hammering hampering hamsters hamstrung handiest
 handling handsets handyman hared harts hears hearty heats hell hinging homey honeybee inline inn
 invented inverses invested isotopic isotropic juicer keeling kickiest kneading kneeing knelling
 lemony levee linefeed lingered literal livery lounge lover lupine macaroon machined mallet
 mandating mandolin mangiest margarita marginal marinade marinate mariners match meaty meshed mien
 militancy militant militate militias miller mined minster minxes misdo mobster modifier modifies
 monsieur mooing mourning mullet mushed mushroomed musses mustered negating negation negatived
 neural noodled ouster overbear overhang overhaul overhear overheard overheat overhung overlaid
 overlain overland overload overpaid overseas overshoe overt pack padding pancaked partisan party
 pasties pasts pasty pawns pearly peck peek peeper pennies peppercorn peppered peppering peppery
 peppier piazza pickaxed pickaxes picked picketed pickiest piker pistil placenta planting plumes
 podding polestar porringer potables powdery power preach preciser premised prequels presaged
 presence preserved preserver presided presses pressmen pressure presto presumed preteens probe
 protean pruned puddling purer quadruple quadrupled quadruplet racket railings reed refereed
 referred reformed resented resigned resistant resister resisting resistor resorted restated
 resulted revelers revere reveries reversal reversed reverted revilers rickets rocker romantic
 rotting saline salon saltiest saltiness saluting sambal sambar sanding sated saucer sawing
 scalloped scansion scatter scrabble scrabbled scrambler scrambles scrammed scrawled scribble
 scribbled scull scullion seared sewed sewing shaker shale shallows shredder shrewder shrouded
 sicks siding singe singly skates skill skulk slicked slicking slider slimmed slimming slinging
 slinking slipping slitting sluiced smocked smokes smoothed smoother smoothing smoothly softy soles
 sorts sowing sparing sparkler spilt spirited sporing sporty spots spout sprang spreed sprig
 springy sprouted sprung spurts squashy squish stabbing stabling stacking stacks staffing staggers
 staining stalking stalling stammered stamping stanching stapling stare staring starling starring
 start starting starving stashing steal steep sticky sting stock storing strafing strand stranding
 strawing straying streak strep strew stringy strong strung stuck sugary sultanate sultans supermen
 supper supporter supportive supports supposed suppurate suppurated sweats swung syrupy tanagers
 tanned textural textures thee there thorough though threw toasty touchy trial trough trowel trust
 tryout underlain underlay underpaid underpay underpin undersea understand vegetate vinegary
 vineyard viral waiter waking waling walkouts walling waltzing warp waster watery weighed weightier
 whiffing while whirling whirring whisking whisks whiter whits whizzing wholesome whopping wider
`;

export function isLookalikeWord(word) {
  return LOOKALIKE_WORDS.includes(` ${word} `) || LOOKALIKE_WORDS.includes(` ${word}\n`);
}
