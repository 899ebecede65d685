import { useSearchParams } from 'react-router';
import { z } from 'zod';

export const PAGE_SIZE = 25;

const pageSchema = z.coerce.number().int().min(1).max(1_000_000).catch(1);

type ParamSchemas = Record<string, z.ZodType<string | number | boolean>>;
type Params<Schemas extends ParamSchemas> = { [Name in keyof Schemas]?: z.output<Schemas[Name]> };

/** The part of a list's state that `DataTable` drives. */
export interface ListControls {
  page: number;
  /** A sort key, with a leading `-` for descending order. */
  sort: string | undefined;
  hasFilters: boolean;
  setPage: (page: number) => void;
  setSort: (sort: string) => void;
  clearFilters: () => void;
}

export interface ListParams<Schemas extends ParamSchemas> extends ListControls {
  params: Params<Schemas>;
  /** `params` with the paging parameters, for the API. */
  query: Params<Schemas> & { page: number; pageSize: number };
  /** Null or an empty string removes a parameter. Returns to the first page. */
  setParams: (changes: Partial<Record<keyof Schemas, string | null>>) => void;
  /** Returns the `value` and `onChange` props of a search field or filter. */
  bindParam: <Name extends keyof Schemas & string>(
    name: Name,
  ) => { value: Params<Schemas>[Name]; onChange: (value: string | null) => void };
}

/** Accepts each of `sortKeys`, with a leading `-` for descending order. */
export function createSortSchema<const Key extends string>(
  sortKeys: Key[],
): z.ZodType<Key | `-${Key}`> {
  return z.enum(sortKeys.flatMap((key) => [key, `-${key}` as const]));
}

/**
 * Keeps a list's filters, `sort` and page in the URL's query string. A parameter that is absent or
 * fails its schema takes its value from `defaults`.
 */
export function useListParams<Schemas extends ParamSchemas>(
  schemas: Schemas,
  defaults: Params<NoInfer<Schemas>> = {},
): ListParams<Schemas> {
  const [searchParams, setSearchParams] = useSearchParams();

  const urlParams = Object.fromEntries(
    Object.entries(schemas).flatMap(([name, schema]) => {
      const value = schema.safeParse(searchParams.get(name) ?? undefined).data;
      return value === undefined ? [] : [[name, value]];
    }),
  );
  const params: Params<Schemas> = { ...defaults, ...urlParams };
  const page = pageSchema.parse(searchParams.get('page'));
  const filterNames = Object.keys(urlParams).filter((name) => name !== 'sort');

  function updateUrl(changes: Partial<Record<string, string | null>>): void {
    // Read from the location: a debounced caller's `searchParams` can be stale.
    const nextParams = new URLSearchParams(location.search);
    for (const [name, value] of Object.entries({ page: null, ...changes })) {
      if (value) nextParams.set(name, value);
      else nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: !('page' in changes) });
  }

  return {
    params,
    query: { ...params, page, pageSize: PAGE_SIZE },
    page,
    sort: typeof params.sort === 'string' ? params.sort : undefined,
    hasFilters: filterNames.length > 0,
    setParams: updateUrl,
    bindParam: (name) => ({
      value: params[name],
      onChange: (value) => {
        updateUrl({ [name]: value });
      },
    }),
    setPage: (nextPage) => {
      updateUrl({ page: nextPage > 1 ? String(nextPage) : null });
    },
    setSort: (sort) => {
      updateUrl({ sort });
    },
    clearFilters: () => {
      updateUrl(Object.fromEntries(filterNames.map((name) => [name, null])));
    },
  };
}
