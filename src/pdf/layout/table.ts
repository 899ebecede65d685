import type { Element } from './boxes';
import type { Flow } from './flow';
import type { TextStyle } from './styles';

import { createRow, createRule, createStack } from './boxes';
import { createBlock } from './flow';
import { GAP, textStyles } from './styles';
import { createText } from './text';

export interface TableColumn {
  title: string;
  width?: number;
  align?: TextStyle['align'];
  style?: TextStyle;
}

function createTableRow(columns: TableColumn[], cells: string[], rowStyle?: TextStyle): Element {
  const row = createRow(
    columns.map(({ width, align, style = textStyles.body }, index) => ({
      width,
      element: createText(cells[index] ?? '', { ...(rowStyle ?? style), align }),
    })),
  );
  return createStack([row, createRule()]);
}

/** The header row repeats on every page that the table continues on. */
export function createTable(columns: TableColumn[], rows: string[][], totalRow?: string[]): Flow[] {
  const titles = columns.map((column) => column.title);
  const header = createTableRow(columns, titles, textStyles.caption);
  const bodyRows = rows.map((cells) => createTableRow(columns, cells));
  if (totalRow) bodyRows.push(createTableRow(columns, totalRow, textStyles.strong));
  return [
    createBlock(header, { marginTop: 2 * GAP.line, keepWithNext: true }),
    ...bodyRows.map((row, index) =>
      createBlock(row, {
        marginTop: GAP.line,
        // The last row never stands alone on a page.
        keepWithNext: index === bodyRows.length - 2,
        continuationHeader: header,
      }),
    ),
  ];
}
