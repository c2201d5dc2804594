import { REGIONS } from './regions';
import { foldText } from './text';

const CODE_BY_SPELLING = new Map(
  Object.entries(REGIONS).flatMap(([code, name]) => [
    [code.toLowerCase(), code],
    [name.toLowerCase(), code],
  ]),
);

/** "Check in" and "Oak Ct" name no state: these need a comma or capitals. */
const ALSO_WORDS = new Set(['co', 'ct', 'in', 'me', 'mi', 'mt', 'on', 'or']);

/** "I-35 NB" and "5th St NE" give a direction: these need a comma. */
const ALSO_DIRECTIONS = new Set(['nb', 'ne']);

/** No town ends so: "Fort Washington", "Port of Virginia", "Main St NE". */
const NOT_A_TOWN =
  /^(east|fort|ft|lake|mount|mt|new|north|port|south|west|downtown)\.?$|\b([nsew]|of|and|st|ave|rd|blvd|hwy)\.?$/i;

const LONGEST_REGION_WORDS = 3;

function splitPlace(place: string): { town: string; code: string } | null {
  const words = place.replace(/ ?, ?/g, ', ').split(' ');
  if (CODE_BY_SPELLING.has(foldText(place))) {
    return null;
  }
  const longest = Math.min(LONGEST_REGION_WORDS, words.length - 1);
  for (let length = longest; length > 0; length--) {
    const town = words.slice(0, -length).join(' ');
    const region = words.slice(-length).join(' ').replace(/\./g, '');
    const spelling = foldText(region);
    const code = CODE_BY_SPELLING.get(spelling);
    const doubtful =
      NOT_A_TOWN.test(town) ||
      (spelling.length > 2 && /[\d,]/.test(town)) ||
      (ALSO_DIRECTIONS.has(spelling) && /\d/.test(town)) ||
      (ALSO_WORDS.has(spelling) && region !== code);
    if (code && town !== ',' && (town.endsWith(',') || !doubtful)) {
      return { town: town.replace(/,$/, ''), code };
    }
  }
  return null;
}

function capitalize(town: string): string {
  return town === town.toLowerCase()
    ? town.replace(/(^|[ -])\S/g, start => start.toUpperCase())
    : town;
}

/** "dallas tx" gives "Dallas, TX". Anything else stays as it was typed. */
export function tidyPlace(place: string): string {
  const parts = splitPlace(place);
  return parts ? `${capitalize(parts.town)}, ${parts.code}` : place;
}

export function hasTownAndState(place: string): boolean {
  const withoutZipCode = place.replace(/ \d{5}(-\d{4})?$/, '');
  return splitPlace(withoutZipCode) !== null;
}
