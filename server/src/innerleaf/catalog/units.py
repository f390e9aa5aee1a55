"""The units that an ingredient line may use, by canonical name."""

_MEASURE_SPELLINGS = {
    "mg": "milligram milligrams",
    "g": "gr gm gms gram grams gramme grammes",
    "kg": "kgs kilo kilos kilogram kilograms",
    "ml": "mls cc millilitre millilitres milliliter milliliters",
    "cl": "centilitre centilitres centiliter centiliters",
    "dl": "decilitre decilitres deciliter deciliters",
    "l": "litre litres liter liters",
    "tsp": "t ts tsps teaspoon teaspoons teaspoonful teaspoonfuls",
    "tbsp": "tb tbs tbl tblsp tbsps tablespoon tablespoons tablespoonful tablespoonfuls",
    "dessertspoon": "dsp dessertspoons",
    "cup": "c cups cupful cupfuls",
    "fl oz": "floz",
    "oz": "ozs ounce ounces",
    "lb": "lbs pound pounds",
    "pint": "pt pints",
    "quart": "qt qts quarts",
    "gallon": "gal gallons",
    "inch": "inches",
    "cm": "centimetre centimetres centimeter centimeters",
}

_COUNT_SPELLINGS = {
    "bag": "bags",
    "block": "blocks",
    "bottle": "bottles",
    "box": "boxes",
    "branch": "branches",
    "bulb": "bulbs",
    "bunch": "bunches",
    "can": "cans",
    "carton": "cartons",
    "chunk": "chunks",
    "clove": "cloves",
    "container": "containers",
    "cube": "cubes",
    "dash": "dashes",
    "drop": "drops",
    "ear": "ears",
    "envelope": "envelopes",
    "glass": "glasses",
    "handful": "handfuls",
    "head": "heads",
    "jar": "jars",
    "knob": "knobs",
    "leaf": "leaves",
    "loaf": "loaves",
    "package": "packages pkg pack packs",
    "packet": "packets",
    "piece": "pieces pcs",
    "pinch": "pinches",
    "rasher": "rashers",
    "rib": "ribs",
    "sachet": "sachets",
    "scoop": "scoops",
    "sheet": "sheets",
    "slice": "slices",
    "splash": "splashes",
    "sprig": "sprigs",
    "stalk": "stalks",
    "stem": "stems",
    "stick": "sticks",
    "strip": "strips",
    "tin": "tins",
    "tub": "tubs",
    "wedge": "wedges",
}


def _index_by_spelling(spellings_by_unit: dict[str, str]) -> dict[str, str]:
    return {
        spelling: unit
        for unit, spellings in spellings_by_unit.items()
        for spelling in [unit, *spellings.split()]
    }


MEASURE_UNITS = _index_by_spelling(_MEASURE_SPELLINGS) | {
    "fl. oz": "fl oz",
    "fluid ounce": "fl oz",
    "fluid ounces": "fl oz",
}
COUNT_UNITS = _index_by_spelling(_COUNT_SPELLINGS)
_UNITS = MEASURE_UNITS | COUNT_UNITS


def get_canonical_unit(spelling: str) -> str:
    # Cookbooks distinguish the two spoons by case alone: "T" and "t".
    return "tbsp" if spelling == "T" else _UNITS[spelling.casefold()]
