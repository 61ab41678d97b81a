/** 1,024 short English words, model-written. Each adds 10 bits to a phrase. */
export const WORDS = `
abbey acorn adult agent alarm album alien alley almond alpaca alpine amber
anchor angel ankle antler anvil apple april apron arcade arch arctic arena
armada artist aspen atom attic aunt autumn avenue award axis baby bacon badger
bagel baker ballad ballet bamboo banana banjo bank barber barge barley barn
baron barrel basil bath baton bazaar beach bead beak beard beaver beetle bell
belt bench bingo birch bird bishop bison bistro black blade blaze blimp block
blouse blue boat bobcat bolt bonnet bonus book boot border bottle bounce bowl
boxer brain brass brave bread brick bride bridge bronze brook broom brush bubble
bucket buffet bugle bulb bundle bunny burrow bush butler butter button cabin
cable cactus cage cake calf camel cameo camp canal canary candle candy canoe
canvas canyon cape carbon card cargo carol carpet carrot castle cave cavern
cedar celery cello chain chair chalk chapel charm cheek cheese chef cherry chess
child chime chip cider cinema circle circus citrus city clam claw clay clerk
cliff climb cloak clock cloth cloud clover clown club coach coal coast cobra
cobweb cocoa coffee coin collar comedy comet comic copper coral cork corn cosmos
cotton couch cousin cowboy coyote crab cradle crane crater crayon cream crew
crisp crocus crow crown crumb cube curry curve cycle dahlia dairy daisy dance
dawn debut decade deck delta denim desert desk detour dial diary dice diesel
dimple dingo dinner disco dish diver dock doctor dodo dollar dome domino donkey
doodle door dozen dragon drama drawer dream dress drift drill drum duck duet
dugout duke dune dusk dust duvet dynamo eagle early earth easel east echo edge
editor eel elbow elder eleven elk elm emblem empire emu enamel encore energy
engine envoy epic equal eraser errand essay event exam exit expert extra fable
fabric falcon family famous fancy feast fence fennel fern ferret ferry fiddle
field fiesta fifty fig film finger fire fish five flag flame flash flask flock
flood floor flute foam focus fog folder forest fork fossil fox frame fresh
fridge friend frog frost fruit fudge funnel future gadget galaxy gallop game
garage garden garlic gate gazebo gecko gem genie gentle geyser ghost giant gift
ginger glass glider globe glove glue goat goblin gold golf gong goose gown grain
grape gravel gravy green grid grill grove guard guava guest guide guitar gulf
gull guru habit hair hall halo hammer hand happy harp hatch hawk hazel head
heart hedge helmet herb hero heron hill hinge hippo hive hobby hockey holly home
hood hoof hook hope hornet horse hotel hound house human hunter hurdle husky hut
hyena icicle icon idea igloo image inch index indigo ink iris island ivy jackal
jacket jade jam jar jazz jeans jeep jelly jester jetty jewel jigsaw jockey joke
jolly judge judo juice july jumbo jump jungle junior jury karate kayak kebab
kelp kennel kettle key kimono king kiosk kite kitten kiwi knee knife knot koala
label lace ladder ladle lake lamb lamp lance land laptop lark laser lasso latch
layer leaf legend lemon lemur lens lentil letter level lever light lilac lily
lime linen lion liquid list lizard llama loaf lobby locket lodge loft lotus
lounge lucky lumber lunar lunch lynx lyric macaw magic magnet magpie major
mallet mango manor maple marble march market marsh mascot mask match maze meadow
medal melody melon memory menu merry meteor mile milk mill mimic mint minute
mirror mist mitten moat model mole moment money monkey month moon moose mosaic
motel moth motor mouse mouth movie muffin mule mural museum music myth nacho
nail name napkin nation nature navy nebula neck nectar needle neon nephew nest
newt nickel nine ninja noble noise noodle north novel nugget nurse nutmeg oasis
oboe ocean office olive omega onion open oracle orange orbit orchid organ origin
osprey otter outfit oval oven oxygen oyster ozone paddle page pagoda paint
palace panda panel pantry papaya paper parade parcel park parrot party pasta
pastry patch path patio peanut pearl pebble pecan pedal pencil penny pepper
petal phone photo piano pickle picnic pigeon piglet pillow pine pink pipe pirate
pixel pizza planet plank plate plaza plum pocket poem polar polka pond pony
poodle poppy porch poster potato powder prawn prince prism puffin pulse puma
pupil puppet puppy purse puzzle quail quarry quartz queen quick quiet quiz quote
rabbit radar radio raft rail raisin rally ramp ranch ranger rapid raven razor
rebel recipe record reef relay relic rescue rhino ribbon rice riddle ridge ring
rival river road roast robin robot rocket rodeo roof room rope rose round royal
rubber ruby rudder rugby ruler runway rustic saddle safari saga sailor salad
salmon salsa salt samba sand satin saturn sauce sauna scale school scone scoop
scout screen script secret seed sequel sesame seven shadow shark shawl sheep
shelf shell shield ship shirt shoe shore shovel shrimp signal silk silver singer
siren sister sixty skate sketch skirt sky slate sleeve slope smile smoke snack
snail snake snow sock soda sofa solar song sonnet sorbet soup south space spade
spark spice spider spiral sponge spoon sport spring spruce square squid stable
stage stamp star statue stem stereo stone stool stork storm story stream street
string studio stunt sugar suit summer summit sunset surf swamp swan swift swing
symbol syrup table taco tailor talent tango tank target tartan tavern taxi
teapot temple tennis tent thorn thread throne thumb ticket tide tile timber
tinsel title toad toast toffee tofu tomato tonic tooth topaz torch toucan tower
town track trail train tram tray tree tribe trio trophy truck trunk tuba tulip
tuna tundra tunnel turkey turnip tutor tuxedo twenty twig twin umpire uncle
under union unit uphill urban urchin usher utopia vacuum valley valve van vase
vault velvet venue verb verse vessel vest video viking villa vine vinyl violet
violin viper visa visor vivid voice volume vote vowel voyage waffle wagon waiter
wallet walnut walrus waltz wand warm wasabi wasp watch water wave wax weasel
wedge west whale wheat wheel whisk white wild willow window winter wire wisdom
wish wizard wolf wombat wonder wool world worm wren wrist writer yak yard yarn
year yeast yellow yeti yodel young zebra zero zest zigzag zinc zipper zodiac
zone zoom
`
  .trim()
  .split(/\s/);
