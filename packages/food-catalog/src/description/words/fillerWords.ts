/** Words that can be removed from inside a phrase without changing its food or amount. */
export const IGNORED_WORDS = `
  about abt approx approximately around roughly maybe perhaps probably prob almost nearly under exactly just only like ish um umm uh uhh er erm hmm
  the my our his her their your this that these those any own other same different various assorted additional
  moms mums mams dads nans grandmas grannys wifes husbands sons daughters kids childs mothers
  very really super so quite pretty rather fairly slightly lightly finely thinly thickly coarsely freshly perfectly
  generously especially particularly wonderfully beautifully completely entirely fully heavily
  hefty modest ample sizable humble tender chunky sticky crusty frothy foamy stellar superb fantastic
  excellent wonderful pleasant enjoyable appetizing inviting cozy elegant exquisite unique familiar nostalgic bright
  fruity nutty meaty buttery chocolatey salty sugary smoky zingy plump piping velvety sumptuous
  mostly mainly basically literally actually honestly totally absolutely deliciously delightfully simply well
  nice lovely delicious delightful delectable tasty yummy scrumptious hearty refreshing satisfying comforting soothing
  simple quick easy healthy unhealthy wholesome nutritious classic usual typical traditional proper decent basic cheeky
  naughty sneaky amazing awesome gorgeous fancy posh cheap boring perfect favorite favourite fave good great best bad
  indulgent decadent luscious vibrant colorful colourful zesty tangy fragrant aromatic succulent flavorful flavourful
  juicy crunchy crisp fluffy savory savoury gooey chewy flaky moist smooth silky rich greasy bubbly golden steaming
  energizing hydrating invigorating convenient portable handy balanced beloved special real natural premium quality
  warm warmed heated reheated cool chilled ripe fresh organic homemade handmade leftover leftovers local regular
  single individual prepackaged packaged premade bottled brewed tap filtered melted softened beaten sifted packed
  chopped cubed crumbled crushed diced grated peeled shredded sliced halved quartered trimmed rinsed deseeded pitted
  flavor flavour flavors flavours size sized thumb style type variety brand original nfs ns added pure ea item items
  neat floral chilly toasty ultimate crumbles slab sharp seedless tablet tablets
`;

/** Words of a sentence that name no food, and that end the name before them. */
export const FILLER_WORDS = `
  me us them him myself ourselves it its itself there here someone everyone everything something anything nothing
  thing things stuff as at by for to into onto up out off down along together both all each every either neither
  which what whatever who how why where whether if than such too again still now ago once twice even much more less
  am is are was were be been being wasnt isnt arent do does did done doing will would could should can cant may might
  must gonna wanna kinda sorta go goes went going gone came come coming get gets got getting gave give given
  grab grabbed grabbing order ordered bought buy brought picked picking make makes made making cook cooking took take
  taking opened cracked reached opted decided chose choose wanted want needed need fancied craving cravings craved
  start started starting began begin kick kicked kicking kickstart end ended ending concluded wrapped rounded capped
  finish finishing tried try treated treating wash washed washing quench satisfy satisfied fuel fueled hold keep kept
  keeping stay stayed sat sit sitting put poured pour stirred threw add adding served serve paired accompanied
  followed complemented topped drizzled sprinkled garnished smothered slathered enhanced enriched nestled tossed
  provided provides providing creating offering bringing giving weigh weighs weighed weighing weight
  total totaling totalling altogether think thought guess reckon say says said felt feel feeling know forgot remember
  relaxed relaxing unwinding watching working driving waiting reading studying shopping walking running playing woke
  breakfast brunch lunch lunchtime dinner dinnertime supper teatime elevenses snack snacks
  snacktime dessert afters meal meals starter starters appetizer entree main mains course dish treat treats food foods
  drinks beverage beverages seconds combination combo choice option selection pairing addition rest half
  today todays tonight tonights tonite yesterday yesterdays tomorrow morning mornings noon midday midnight afternoon
  afternoons evenings nights arvo evening night day days daily week weekend last late later early earlier first second next final finally mid pre
  post time times hour hours minute minutes break routine occasion usually always often sometimes already
  monday tuesday wednesday thursday friday saturday sunday christmas xmas thanksgiving easter birthday holiday
  home house work office desk school college uni class meeting shift gym workout training run walk hike ride swim
  restaurant cafe cafeteria canteen diner eatery bakery deli pub chippy shop store supermarket market mall buffet
  outlet spot place joint truck stand vending machine station airport plane train bus car street road way town park beach
  hotel cinema movie movies party wedding game match tv bed couch sofa table kitchen fridge freezer oven microwave
  pan fryer stove hob grill toaster blender label recipe menu scratch takeaway takeout delivery straight away back
  friend friends mate mates family wife husband hubby partner boyfriend girlfriend bf gf son daughter kid toddler
  mom mum dad mother father sister brother nan grandma colleague colleagues coworker coworkers boss people others guys
  top bottom inside outside hungry starving thirsty thirst full tired bored stressed hungover sick hydrated hydrate
  hydration energized energy taste tasted tooth sweetness creaminess crunch texture touch hint note comfort
  perfection goodness refreshment calcium caffeine vitamins vitamin diameter diam dia parts part condiment condiments mixture contrast fizz topping toppings filling
  log track please pls thanks hello hi hey ok okay yes yeah yep oh oops ugh lol lmao omg tbh idk haha yum sorry etc though tho
  high low long short new old right enough ever never many lot bit sure able ready happy glad sad fun fine busy
  life body mind experience moment delight pleasure joy balance finale feast reward relief twist burst layer wide
  effort help meet met see saw seen look looks looked love loved liked found find let use used set turn call
  across through throughout toward towards upon near beside within per via ahead thus however although yet
  accompany complement complete pair round conclude refresh refuel unwind relax indulge savor resist couldnt wouldnt munch cheer
  bursting brimming piled covered coated dipped dunked baking portioned blend dairy
  centerpiece star sun sea farm celebration mound optional divided garnish frying greasing dusting cut
`;
