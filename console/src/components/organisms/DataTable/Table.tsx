import type { MouseEvent, ReactElement, ReactNode } from 'react';

import { UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import { Link, useNavigate } from 'react-router';

import classes from './Table.module.css';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ReactNode;
  /** The API's `sort` value for ascending order. */
  sortKey?: string;
  /** Hides the header text and aligns the cell to the row's end. */
  isActions?: boolean;
  width?: number | string;
}

export interface TableProps<Row> {
  /** The table's accessible name. */
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string | number;
  /** Makes the first cell a link, and the whole row clickable. */
  getRowLink?: (row: Row) => string;
  sort?: string;
  onSortChange?: (sort: string) => void;
}

const SORT_ICONS = { ascending: ArrowUp, descending: ArrowDown, none: ChevronsUpDown };

function HeaderCell<Row>({
  column: { header, sortKey, isActions, width },
  sort,
  onSortChange,
}: { column: Column<Row> } & Pick<TableProps<Row>, 'sort' | 'onSortChange'>): ReactElement {
  if (!sortKey || !onSortChange) {
    return (
      <th scope="col" style={{ width }}>
        {isActions ? <VisuallyHidden>{header}</VisuallyHidden> : header}
      </th>
    );
  }
  const directions = { [sortKey]: 'ascending', [`-${sortKey}`]: 'descending' } as const;
  const direction = directions[sort ?? ''] ?? 'none';
  const Icon = SORT_ICONS[direction];
  return (
    <th scope="col" style={{ width }} aria-sort={direction}>
      <UnstyledButton
        className={classes.sortButton}
        onClick={() => {
          onSortChange(direction === 'ascending' ? `-${sortKey}` : sortKey);
        }}
      >
        {header}
        <Icon size={13} />
      </UnstyledButton>
    </th>
  );
}

/** True unless the click hit a control, came through a portal, or ended a text selection. */
function isPlainRowClick({ target, currentTarget }: MouseEvent): boolean {
  return (
    target instanceof Element &&
    currentTarget.contains(target) &&
    !target.closest('a, button, input') &&
    !getSelection()?.toString()
  );
}

/** Rows that are already loaded. In a narrow container each row becomes a block of labeled values. */
export function Table<Row>({
  label,
  columns,
  rows,
  getRowKey,
  getRowLink,
  ...sortProps
}: TableProps<Row>): ReactElement {
  const navigate = useNavigate();
  return (
    <div className={classes.container}>
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map((column) => (
              <HeaderCell key={column.header} column={column} {...sortProps} />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => {
            const link = getRowLink?.(row);
            return (
              <tr
                key={getRowKey(row)}
                data-linked={link && true}
                onClick={(event) => {
                  if (link && isPlainRowClick(event)) void navigate(link);
                }}
              >
                {columns.map(({ header, render, isActions }, index) => (
                  <td key={header} data-label={header} data-actions={isActions}>
                    {link && index === 0 ? (
                      <Link to={link} className={classes.rowLink}>
                        {render(row)}
                      </Link>
                    ) : (
                      render(row)
                    )}
                  </td>
                ))}
              </tr>
            );
          })}
        </tbody>
      </table>
    </div>
  );
}
