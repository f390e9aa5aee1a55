import hotDog from "@lobehub/fluent-emoji-3d/assets/1f32d.webp";
import taco from "@lobehub/fluent-emoji-3d/assets/1f32e.webp";
import chestnut from "@lobehub/fluent-emoji-3d/assets/1f330.webp";
import seedling from "@lobehub/fluent-emoji-3d/assets/1f331.webp";
import cactus from "@lobehub/fluent-emoji-3d/assets/1f335.webp";
import hotPepper from "@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp";
import rose from "@lobehub/fluent-emoji-3d/assets/1f339.webp";
import hibiscus from "@lobehub/fluent-emoji-3d/assets/1f33a.webp";
import sunflower from "@lobehub/fluent-emoji-3d/assets/1f33b.webp";
import blossom from "@lobehub/fluent-emoji-3d/assets/1f33c.webp";
import earOfMaize from "@lobehub/fluent-emoji-3d/assets/1f33d.webp";
import earOfRice from "@lobehub/fluent-emoji-3d/assets/1f33e.webp";
import herb from "@lobehub/fluent-emoji-3d/assets/1f33f.webp";
import mapleLeaf from "@lobehub/fluent-emoji-3d/assets/1f341.webp";
import leafFlutteringInWind from "@lobehub/fluent-emoji-3d/assets/1f343.webp";
import tomato from "@lobehub/fluent-emoji-3d/assets/1f345.webp";
import aubergine from "@lobehub/fluent-emoji-3d/assets/1f346.webp";
import grapes from "@lobehub/fluent-emoji-3d/assets/1f347.webp";
import melon from "@lobehub/fluent-emoji-3d/assets/1f348.webp";
import watermelon from "@lobehub/fluent-emoji-3d/assets/1f349.webp";
import tangerine from "@lobehub/fluent-emoji-3d/assets/1f34a.webp";
import lemon from "@lobehub/fluent-emoji-3d/assets/1f34b.webp";
import banana from "@lobehub/fluent-emoji-3d/assets/1f34c.webp";
import pineapple from "@lobehub/fluent-emoji-3d/assets/1f34d.webp";
import redApple from "@lobehub/fluent-emoji-3d/assets/1f34e.webp";
import pear from "@lobehub/fluent-emoji-3d/assets/1f350.webp";
import peach from "@lobehub/fluent-emoji-3d/assets/1f351.webp";
import cherries from "@lobehub/fluent-emoji-3d/assets/1f352.webp";
import strawberry from "@lobehub/fluent-emoji-3d/assets/1f353.webp";
import hamburger from "@lobehub/fluent-emoji-3d/assets/1f354.webp";
import sliceOfPizza from "@lobehub/fluent-emoji-3d/assets/1f355.webp";
import meatOnBone from "@lobehub/fluent-emoji-3d/assets/1f356.webp";
import poultryLeg from "@lobehub/fluent-emoji-3d/assets/1f357.webp";
import cookedRice from "@lobehub/fluent-emoji-3d/assets/1f35a.webp";
import steamingBowl from "@lobehub/fluent-emoji-3d/assets/1f35c.webp";
import spaghetti from "@lobehub/fluent-emoji-3d/assets/1f35d.webp";
import bread from "@lobehub/fluent-emoji-3d/assets/1f35e.webp";
import frenchFries from "@lobehub/fluent-emoji-3d/assets/1f35f.webp";
import roastedSweetPotato from "@lobehub/fluent-emoji-3d/assets/1f360.webp";
import iceCream from "@lobehub/fluent-emoji-3d/assets/1f368.webp";
import cookie from "@lobehub/fluent-emoji-3d/assets/1f36a.webp";
import chocolateBar from "@lobehub/fluent-emoji-3d/assets/1f36b.webp";
import candy from "@lobehub/fluent-emoji-3d/assets/1f36c.webp";
import custard from "@lobehub/fluent-emoji-3d/assets/1f36e.webp";
import honeyPot from "@lobehub/fluent-emoji-3d/assets/1f36f.webp";
import shortcake from "@lobehub/fluent-emoji-3d/assets/1f370.webp";
import potOfFood from "@lobehub/fluent-emoji-3d/assets/1f372.webp";
import teacupWithoutHandle from "@lobehub/fluent-emoji-3d/assets/1f375.webp";
import sakeBottleAndCup from "@lobehub/fluent-emoji-3d/assets/1f376.webp";
import wineGlass from "@lobehub/fluent-emoji-3d/assets/1f377.webp";
import cocktailGlass from "@lobehub/fluent-emoji-3d/assets/1f378.webp";
import beerMug from "@lobehub/fluent-emoji-3d/assets/1f37a.webp";
import popcorn from "@lobehub/fluent-emoji-3d/assets/1f37f.webp";
import tanabataTree from "@lobehub/fluent-emoji-3d/assets/1f38b.webp";
import snail from "@lobehub/fluent-emoji-3d/assets/1f40c.webp";
import octopus from "@lobehub/fluent-emoji-3d/assets/1f419.webp";
import fish from "@lobehub/fluent-emoji-3d/assets/1f41f.webp";
import droplet from "@lobehub/fluent-emoji-3d/assets/1f4a7.webp";
import shoppingTrolley from "@lobehub/fluent-emoji-3d/assets/1f6d2.webp";
import clinkingGlasses from "@lobehub/fluent-emoji-3d/assets/1f942.webp";
import tumblerGlass from "@lobehub/fluent-emoji-3d/assets/1f943.webp";
import croissant from "@lobehub/fluent-emoji-3d/assets/1f950.webp";
import avocado from "@lobehub/fluent-emoji-3d/assets/1f951.webp";
import cucumber from "@lobehub/fluent-emoji-3d/assets/1f952.webp";
import bacon from "@lobehub/fluent-emoji-3d/assets/1f953.webp";
import potato from "@lobehub/fluent-emoji-3d/assets/1f954.webp";
import carrot from "@lobehub/fluent-emoji-3d/assets/1f955.webp";
import baguetteBread from "@lobehub/fluent-emoji-3d/assets/1f956.webp";
import egg from "@lobehub/fluent-emoji-3d/assets/1f95a.webp";
import glassOfMilk from "@lobehub/fluent-emoji-3d/assets/1f95b.webp";
import peanuts from "@lobehub/fluent-emoji-3d/assets/1f95c.webp";
import kiwifruit from "@lobehub/fluent-emoji-3d/assets/1f95d.webp";
import dumpling from "@lobehub/fluent-emoji-3d/assets/1f95f.webp";
import bowlWithSpoon from "@lobehub/fluent-emoji-3d/assets/1f963.webp";
import cupWithStraw from "@lobehub/fluent-emoji-3d/assets/1f964.webp";
import coconut from "@lobehub/fluent-emoji-3d/assets/1f965.webp";
import broccoli from "@lobehub/fluent-emoji-3d/assets/1f966.webp";
import pie from "@lobehub/fluent-emoji-3d/assets/1f967.webp";
import pretzel from "@lobehub/fluent-emoji-3d/assets/1f968.webp";
import cutOfMeat from "@lobehub/fluent-emoji-3d/assets/1f969.webp";
import cannedFood from "@lobehub/fluent-emoji-3d/assets/1f96b.webp";
import leafyGreen from "@lobehub/fluent-emoji-3d/assets/1f96c.webp";
import mango from "@lobehub/fluent-emoji-3d/assets/1f96d.webp";
import bagel from "@lobehub/fluent-emoji-3d/assets/1f96f.webp";
import crab from "@lobehub/fluent-emoji-3d/assets/1f980.webp";
import shrimp from "@lobehub/fluent-emoji-3d/assets/1f990.webp";
import squid from "@lobehub/fluent-emoji-3d/assets/1f991.webp";
import lobster from "@lobehub/fluent-emoji-3d/assets/1f99e.webp";
import oyster from "@lobehub/fluent-emoji-3d/assets/1f9aa.webp";
import bone from "@lobehub/fluent-emoji-3d/assets/1f9b4.webp";
import cheeseWedge from "@lobehub/fluent-emoji-3d/assets/1f9c0.webp";
import cupcake from "@lobehub/fluent-emoji-3d/assets/1f9c1.webp";
import saltShaker from "@lobehub/fluent-emoji-3d/assets/1f9c2.webp";
import beverageBox from "@lobehub/fluent-emoji-3d/assets/1f9c3.webp";
import garlic from "@lobehub/fluent-emoji-3d/assets/1f9c4.webp";
import onion from "@lobehub/fluent-emoji-3d/assets/1f9c5.webp";
import falafel from "@lobehub/fluent-emoji-3d/assets/1f9c6.webp";
import butter from "@lobehub/fluent-emoji-3d/assets/1f9c8.webp";
import mateDrink from "@lobehub/fluent-emoji-3d/assets/1f9c9.webp";
import iceCube from "@lobehub/fluent-emoji-3d/assets/1f9ca.webp";
import hyacinth from "@lobehub/fluent-emoji-3d/assets/1fabb.webp";
import blueberries from "@lobehub/fluent-emoji-3d/assets/1fad0.webp";
import bellPepper from "@lobehub/fluent-emoji-3d/assets/1fad1.webp";
import olive from "@lobehub/fluent-emoji-3d/assets/1fad2.webp";
import flatbread from "@lobehub/fluent-emoji-3d/assets/1fad3.webp";
import beans from "@lobehub/fluent-emoji-3d/assets/1fad8.webp";
import jar from "@lobehub/fluent-emoji-3d/assets/1fad9.webp";
import gingerRoot from "@lobehub/fluent-emoji-3d/assets/1fada.webp";
import peaPod from "@lobehub/fluent-emoji-3d/assets/1fadb.webp";
import hotBeverage from "@lobehub/fluent-emoji-3d/assets/2615.webp";

/** Every file that the ingredient reference names, by file stem. */
export const ILLUSTRATIONS_BY_STEM: Record<string, number> = {
  "1f32d": hotDog,
  "1f32e": taco,
  "1f330": chestnut,
  "1f331": seedling,
  "1f335": cactus,
  "1f336-fe0f": hotPepper,
  "1f339": rose,
  "1f33a": hibiscus,
  "1f33b": sunflower,
  "1f33c": blossom,
  "1f33d": earOfMaize,
  "1f33e": earOfRice,
  "1f33f": herb,
  "1f341": mapleLeaf,
  "1f343": leafFlutteringInWind,
  "1f345": tomato,
  "1f346": aubergine,
  "1f347": grapes,
  "1f348": melon,
  "1f349": watermelon,
  "1f34a": tangerine,
  "1f34b": lemon,
  "1f34c": banana,
  "1f34d": pineapple,
  "1f34e": redApple,
  "1f350": pear,
  "1f351": peach,
  "1f352": cherries,
  "1f353": strawberry,
  "1f354": hamburger,
  "1f355": sliceOfPizza,
  "1f356": meatOnBone,
  "1f357": poultryLeg,
  "1f35a": cookedRice,
  "1f35c": steamingBowl,
  "1f35d": spaghetti,
  "1f35e": bread,
  "1f35f": frenchFries,
  "1f360": roastedSweetPotato,
  "1f368": iceCream,
  "1f36a": cookie,
  "1f36b": chocolateBar,
  "1f36c": candy,
  "1f36e": custard,
  "1f36f": honeyPot,
  "1f370": shortcake,
  "1f372": potOfFood,
  "1f375": teacupWithoutHandle,
  "1f376": sakeBottleAndCup,
  "1f377": wineGlass,
  "1f378": cocktailGlass,
  "1f37a": beerMug,
  "1f37f": popcorn,
  "1f38b": tanabataTree,
  "1f40c": snail,
  "1f419": octopus,
  "1f41f": fish,
  "1f4a7": droplet,
  "1f6d2": shoppingTrolley,
  "1f942": clinkingGlasses,
  "1f943": tumblerGlass,
  "1f950": croissant,
  "1f951": avocado,
  "1f952": cucumber,
  "1f953": bacon,
  "1f954": potato,
  "1f955": carrot,
  "1f956": baguetteBread,
  "1f95a": egg,
  "1f95b": glassOfMilk,
  "1f95c": peanuts,
  "1f95d": kiwifruit,
  "1f95f": dumpling,
  "1f963": bowlWithSpoon,
  "1f964": cupWithStraw,
  "1f965": coconut,
  "1f966": broccoli,
  "1f967": pie,
  "1f968": pretzel,
  "1f969": cutOfMeat,
  "1f96b": cannedFood,
  "1f96c": leafyGreen,
  "1f96d": mango,
  "1f96f": bagel,
  "1f980": crab,
  "1f990": shrimp,
  "1f991": squid,
  "1f99e": lobster,
  "1f9aa": oyster,
  "1f9b4": bone,
  "1f9c0": cheeseWedge,
  "1f9c1": cupcake,
  "1f9c2": saltShaker,
  "1f9c3": beverageBox,
  "1f9c4": garlic,
  "1f9c5": onion,
  "1f9c6": falafel,
  "1f9c8": butter,
  "1f9c9": mateDrink,
  "1f9ca": iceCube,
  "1fabb": hyacinth,
  "1fad0": blueberries,
  "1fad1": bellPepper,
  "1fad2": olive,
  "1fad3": flatbread,
  "1fad8": beans,
  "1fad9": jar,
  "1fada": gingerRoot,
  "1fadb": peaPod,
  "2615": hotBeverage,
};
