import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type TableColumn, TableHeader, TableRow } from '@/components/ui/data-table';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Course } from '@/contract/routes/courses';
import { formatVnd } from '@/contract/rules/money';
import { formatDate } from '@/contract/rules/time';
import { useIsWide } from '@/hooks/useIsWide';
import { formatPersonName, joinLines } from '@/lib/format';
import { CourseStatusPill } from './CourseStatusPill';

function buildColumns(t: TFunction): TableColumn<Course>[] {
  return [
    {
      title: t('booking.customer'),
      flex: 1.5,
      renderCell: (course) => formatPersonName(course.customerName),
    },
    { title: t('courses.course'), flex: 2, renderCell: (course) => course.name },
    { title: t('courses.boughtAt'), flex: 1.5, renderCell: (course) => course.branchName },
    { title: t('courses.visits'), renderCell: (course) => <CourseStatusPill course={course} /> },
    { title: t('courses.expiry'), renderCell: (course) => formatDate(course.expiresOn) },
    { title: t('booking.price'), isNumeric: true, renderCell: (course) => formatVnd(course.priceVnd) },
    { title: t('courses.balance'), isNumeric: true, renderCell: (course) => formatVnd(course.balanceVnd) },
  ];
}

/** A sold course in a partner's list. On a tablet it is a table row, and the first carries the column titles. */
export function BranchCourseRow({ course, isFirst }: { course: Course; isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const openCourse = (): void => navigation.navigate('Course', { id: course.id });

  if (isWide) {
    const columns = buildColumns(t);
    return (
      <>
        {isFirst && <TableHeader columns={columns} />}
        <TableRow columns={columns} row={course} onPress={openCourse} />
      </>
    );
  }
  return (
    <ListRow
      title={formatPersonName(course.customerName)}
      subtitle={joinLines(course.name, t('courses.validUntil', { date: formatDate(course.expiresOn) }))}
      trailing={
        <View className="items-end gap-1">
          <Text variant="strong">{formatVnd(course.balanceVnd)}</Text>
          <CourseStatusPill course={course} />
        </View>
      }
      onPress={openCourse}
    />
  );
}
