import { unique } from '../lists';
import { OTHER_REGION_SPELLINGS, REGIONS } from './regions';
import { foldText, tidyText } from './text';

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

/** What a driver writes beside a town: roads, mile markers, directions and the usual stops. */
const ROADSIDE_WORDS = new RegExp(
  `\\S*\\d\\S*|\\b(${`i,ih,us,sr,sh,fm,cr,rt,rte,route,hwy,highway,interstate,turnpike,mm,mp,mile,miles,mi,marker,milepost,
exit,km,jct,[nsew]b?,(north|south|east|west)bound,near,at,of,on,in,the,rest area,rest stop,truck stop,weigh station,
scales?,yard,terminal,warehouse,dock,shipper,receiver,walmart,amazon,pilot,flying j,love['’]?s,petro,ta,dc`.replace(
    /,\s*/g,
    '|',
  )})\\b`,
  'g',
);

function namesTown(text: string): boolean {
  return /[a-z]{2}/.test(foldText(text).replace(ROADSIDE_WORDS, ''));
}

const LONGEST_REGION_WORDS = 3;

/** A place's state and what comes before it. The code is missing where the state has none here. */
function splitPlace(place: string): { town: string; code?: string } | null {
  const words = place.replace(/ ?, ?/g, ', ').split(' ');
  if (CODE_BY_SPELLING.has(foldText(place))) {
    return null;
  }
  const longest = Math.min(LONGEST_REGION_WORDS, words.length - 1);
  for (let length = longest; length > 0; length--) {
    const town = words.slice(0, -length).join(' ');
    const written = words.slice(-length).join(' ');
    const region = written.replace(/\./g, '');
    const spelling = foldText(region);
    const code = CODE_BY_SPELLING.get(spelling);
    const endsInRoad = !namesTown(town.replace(/^.*\d\S*/, ''));
    const doubtful =
      NOT_A_TOWN.test(town) ||
      (spelling.length > 2 && (endsInRoad || town.includes(','))) ||
      (ALSO_DIRECTIONS.has(spelling) && endsInRoad) ||
      (ALSO_WORDS.has(spelling) && region !== code) ||
      // "Truck wash" names no state, and most other DCs are distribution centers.
      (!code && spelling.length < 5 && !written.endsWith('.')) ||
      (code === 'DC' && !/washington$/i.test(town));
    if (
      (code || OTHER_REGION_SPELLINGS.has(spelling)) &&
      town !== ',' &&
      (town.endsWith(',') || !doubtful)
    ) {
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
  return parts?.code ? `${capitalize(parts.town)}, ${parts.code}` : place;
}

export function hasTownAndState(place: string): boolean {
  const bare = place
    .replace(/,? (u\.?s\.?a?\.?|united states|canada)$/i, '')
    .replace(/,? (\d{5}(-\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d)$/i, '');
  // The road may also follow the state: "Kearney, NE (I-80 exit 272)".
  const beforeRoad = bare.replace(/[ ,(-]+(i-? ?|us-? ?|mm ?|exit )\d.*$/i, '');
  return [bare, beforeRoad].some(text =>
    namesTown(splitPlace(text)?.town ?? ''),
  );
}

/** Newest first. */
export function placesOf(entries: { location: string }[]): string[] {
  return unique(entries.map(({ location }) => location).reverse()).filter(
    Boolean,
  );
}

/** The known places with a word that starts as typed. With none, the typed town in the states last visited. */
export function placesLike(typed: string, known: string[]): string[] {
  const words = (text: string): string =>
    ` ${foldText(text.replace(/[,.]/g, ' '))}`;
  const wanted = words(typed);
  const matches = known.filter(place => words(place).includes(wanted));
  if (matches.length > 0 || hasTownAndState(typed) || !namesTown(typed)) {
    return unique([
      ...matches.filter(place => words(place).startsWith(wanted)),
      ...matches,
    ]);
  }
  const town = capitalize(tidyText(typed.replace(/,.*/, '')));
  return unique(known.flatMap(place => splitPlace(place)?.code ?? [])).map(
    code => `${town}, ${code}`,
  );
}
