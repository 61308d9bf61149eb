import * as enCommon from './en/common';
import * as enCustomer from './en/customer';
import * as enMap from './en/map';
import * as enOwner from './en/owner';
import * as trCommon from './tr/common';
import * as trCustomer from './tr/customer';
import * as trMap from './tr/map';
import * as trOwner from './tr/owner';

/** Each export of a part is a section of keys. Parts may add to the same section. */
function merge(...parts) {
  const sections = {};
  for (const [name, keys] of parts.flatMap(Object.entries)) sections[name] = { ...sections[name], ...keys };
  return sections;
}

export const translations = {
  en: merge(enCommon, enMap, enCustomer, enOwner),
  tr: merge(trCommon, trMap, trCustomer, trOwner),
};
