/** Words that are often column names (name, value, type, text) are left out. */
export const SQL_KEYWORDS: ReadonlySet<string> = new Set(
  `abort add all alter analyze and any array as asc begin between by call cascade case cast check
  checkpoint close cluster collate column commit concurrently conflict constraint copy create cross
  current_date current_timestamp current_user cursor database deallocate declare default deferrable
  delete desc discard distinct do drop else end except exclusive execute exists explain extension
  false fetch filter first for foreign freeze from full function grant group having if ilike in
  index inner insert intersect interval into is isolation join key last lateral left like limit
  listen local lock locked matched materialized merge mode natural not nothing notify nowait null
  nulls of offset on only or order outer over partition prepare prepared primary procedure
  recursive references refresh reindex release rename replace reset returning returns revoke right
  role rollback row rows savepoint schema select sequence set share show skip some start table
  tablesample temp temporary then to transaction trigger true truncate union unique unlogged update
  using vacuum values verbose view when where window with within`.split(/\s+/),
);
