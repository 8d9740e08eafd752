import type { Board, Catalog, Subject, Topic } from '@certame/contract';

export type CatalogLookup = {
  subjectsById: Map<string, Subject>;
  topicsById: Map<string, Topic>;
  boardsById: Map<string, Board>;
};

const EMPTY_CATALOG: Catalog = { subjects: [], boards: [] };

// Every row of a list looks up names, so the maps are built once per catalog.
const lookupsByCatalog = new WeakMap<Catalog, CatalogLookup>();

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function getCatalogLookup(storedCatalog: Catalog | null): CatalogLookup {
  const catalog = storedCatalog ?? EMPTY_CATALOG;
  const lookup = lookupsByCatalog.get(catalog) ?? {
    subjectsById: indexById(catalog.subjects),
    topicsById: indexById(catalog.subjects.flatMap((subject) => subject.topics)),
    boardsById: indexById(catalog.boards),
  };
  lookupsByCatalog.set(catalog, lookup);
  return lookup;
}
