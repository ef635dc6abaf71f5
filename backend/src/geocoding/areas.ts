import { placeKey } from './place-key';

/** A country, or one region of it, in the codes that the town data uses. */
export interface Area {
  country: string;
  region?: string;
}

// `label name`, with `=code` where the town data has a code of its own.
const REGIONS = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California,
    CO Colorado, CT Connecticut, DE Delaware, DC District of Columbia,
    FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana,
    IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland,
    MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri,
    MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey,
    NM New Mexico, NY New York, NC North Carolina, ND North Dakota, OH Ohio,
    OK Oklahoma, OR Oregon, PA Pennsylvania, PR Puerto Rico, RI Rhode Island,
    SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah,
    VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin,
    WY Wyoming`,
  CA: `AB=01 Alberta, BC=02 British Columbia, MB=03 Manitoba,
    NB=04 New Brunswick, NL=05 Newfoundland and Labrador, NS=07 Nova Scotia,
    ON=08 Ontario, PE=09 Prince Edward Island, QC=10 Quebec,
    SK=11 Saskatchewan, YT=12 Yukon, NT=13 Northwest Territories,
    NU=14 Nunavut`,
  AU: `ACT=01 Australian Capital Territory, NSW=02 New South Wales,
    NT=03 Northern Territory, QLD=04 Queensland, SA=05 South Australia,
    TAS=06 Tasmania, VIC=07 Victoria, WA=08 Western Australia`,
  GB: `England=ENG England, Scotland=SCT Scotland, Wales=WLS Wales,
    NI=NIR Northern Ireland`,
};

const COUNTRY_ALIASES = new Map([
  ['usa', 'US'],
  ['united states of america', 'US'],
  ['uk', 'GB'],
  ['great britain', 'GB'],
  ['deutschland', 'DE'],
  ['espana', 'ES'],
  ['brasil', 'BR'],
]);

const regions = Object.entries(REGIONS).flatMap(([country, list]) =>
  list.split(/,\s+/).map((entry) => {
    const [codes = '', ...name] = entry.split(' ');
    const [label = '', region = label] = codes.split('=');
    const keys = [label, name.join(' ')].map(placeKey);
    return { country, region, label, keys };
  }),
);

const countryNames = new Intl.DisplayNames('en', {
  type: 'region',
  fallback: 'none',
});

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const countries = LETTERS.flatMap((a) => LETTERS.map((b) => a + b)).flatMap(
  (country) => {
    const name = countryNames.of(country);
    return name ? [{ country, keys: [name, country].map(placeKey) }] : [];
  },
);

/** `WA` and `NT` are each in two countries: the town decides. */
export function regionsNamed(key: string): Area[] {
  return regions.filter(({ keys }) => keys.includes(key));
}

export function countriesNamed(key: string): Area[] {
  const alias = COUNTRY_ALIASES.get(key);
  return alias
    ? [{ country: alias }]
    : countries.filter(({ keys }) => keys.includes(key));
}

export function isWithin(place: Area, { country, region }: Area): boolean {
  return place.country === country && (!region || place.region === region);
}

/** `TX`, `Scotland`, `France`. */
export function labelOf(place: Area): string {
  return (
    regions.find((region) => isWithin(place, region))?.label ??
    countryNames.of(place.country) ??
    place.country
  );
}
