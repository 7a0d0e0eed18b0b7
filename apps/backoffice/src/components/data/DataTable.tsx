import { Button, Center, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import type { PagedList } from '../../types/data';
import { Empty, type EmptyText } from './Empty';
import { Loaded } from './Loaded';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  /** Figures line up on the right. So do actions, whose header only screen readers get. */
  kind?: 'figure' | 'actions';
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  rowKey: (row: Row) => string | number;
}

export function RowTable<Row>({ label, columns, rowKey, rows }: TableProps<Row>): ReactNode {
  return (
    <div className={classes.scroller} tabIndex={0} role="group" aria-label={label}>
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" className="readout-label" data-kind={kind}>
                {kind === 'actions' ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={rowKey(row)}>
              {columns.map(({ header, kind, cell }) => (
                <td key={header} data-kind={kind}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function ShowMore({ list }: { list: PagedList<unknown> }): ReactNode {
  if (!list.hasMore) return null;
  return (
    <Center p="sm">
      <Button variant="default" loading={list.isLoadingMore} onClick={list.loadMore}>
        Show more
      </Button>
    </Center>
  );
}

interface Props<Row> extends Pick<TableProps<Row>, 'label' | 'columns'> {
  list: PagedList<Row>;
  empty: EmptyText;
}

/** A list from the server, with its loading, failed and empty states and its next page. */
export function DataTable<Row extends { id: string }>({
  list,
  empty,
  ...table
}: Props<Row>): ReactNode {
  return (
    <>
      <Loaded query={list}>
        {(rows) =>
          rows.length > 0 ? (
            <RowTable rows={rows} rowKey={({ id }) => id} {...table} />
          ) : (
            <Empty {...empty} />
          )
        }
      </Loaded>
      <ShowMore list={list} />
    </>
  );
}
