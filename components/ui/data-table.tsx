import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { RowGroup } from './card';
import { Text } from './text';

const ROW_LAYOUT = 'min-h-12 flex-row items-center gap-3 py-3';

export interface TableColumn<Row> {
  title: string;
  /** The column's share of the width. 1 when omitted. */
  flex?: number;
  /** Aligns the column to the right. */
  isNumeric?: boolean;
  /** A string is wrapped in `Text`. */
  renderCell(row: Row): ReactNode;
}

interface ColumnsProps<Row> {
  columns: readonly TableColumn<Row>[];
}

function TableCell<Row>({
  column,
  children,
}: {
  column: TableColumn<Row>;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={{ flex: column.flex ?? 1 }} className={column.isNumeric ? 'items-end' : 'items-start'}>
      {typeof children === 'string' ? (
        <Text variant="caption" tone="main">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

/** The column titles. In a `PagedList`, render it above the first `TableRow`. */
export function TableHeader<Row>({ columns }: ColumnsProps<Row>): ReactElement {
  return (
    <View className="flex-row items-end gap-3 py-3">
      {columns.map((column) => (
        <TableCell key={column.title} column={column}>
          <Text variant="label" tone="muted" className={cn(column.isNumeric && 'text-right')}>
            {column.title}
          </Text>
        </TableCell>
      ))}
    </View>
  );
}

export function TableRow<Row>({
  columns,
  row,
  onPress,
}: ColumnsProps<Row> & { row: Row; onPress?(): void }): ReactElement {
  const cells = columns.map((column) => (
    <TableCell key={column.title} column={column}>
      {column.renderCell(row)}
    </TableCell>
  ));
  if (!onPress) return <View className={ROW_LAYOUT}>{cells}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={cn(ROW_LAYOUT, 'active:opacity-70')}>
      {cells}
    </Pressable>
  );
}

interface DataTableProps<Row> extends ColumnsProps<Row> {
  rows: readonly Row[];
  onRowPress?(row: Row): void;
}

/** A short table in a card. A long one is a `PagedList` of `TableRow`s. */
export function DataTable<Row extends { id: string }>({
  columns,
  rows,
  onRowPress,
}: DataTableProps<Row>): ReactElement {
  return (
    <RowGroup>
      <TableHeader columns={columns} />
      {rows.map((row) => (
        <TableRow key={row.id} columns={columns} row={row} onPress={onRowPress && (() => onRowPress(row))} />
      ))}
    </RowGroup>
  );
}
