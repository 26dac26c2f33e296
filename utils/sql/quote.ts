export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

/** The result means the same whether standard_conforming_strings is on or off. */
export function quoteLiteral(text: string): string {
  const literal = `'${text.replaceAll("'", "''")}'`;
  return text.includes("\\") ? `E${literal.replaceAll("\\", "\\\\")}` : literal;
}
