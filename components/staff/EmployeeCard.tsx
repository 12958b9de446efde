import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Employee } from '@/contract/routes/employees';
import { dialPhone } from '@/lib/dial-phone';
import { formatPersonName, formatPhone } from '@/lib/format';

export function EmployeeCard({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, phone, endDate } = employee;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <Avatar name={name} url={employee.avatarUrl} isLarge />
        <View className="flex-1 items-start">
          <Text variant="section">{formatPersonName(name)}</Text>
          <Text variant="caption">{employee.title}</Text>
          {phone ? (
            <Button
              variant="link"
              icon={Phone}
              label={formatPhone(phone)}
              onPress={() => dialPhone(phone)}
              className="-mb-2"
            />
          ) : null}
        </View>
      </View>
      {endDate ? (
        <>
          <Notice tone="muted" message={t('staff.endedOn', { endDate })} />
          {phone ? (
            <Button
              variant="outline"
              label={t('staff.rehire')}
              onPress={() => navigation.navigate('RehireEmployee', { id })}
            />
          ) : null}
        </>
      ) : (
        <View className="flex-row gap-3">
          <Button
            variant="outline"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditEmployee', { id })}
            className="flex-1"
          />
          {employee.job === 'therapist' && (
            <Button
              variant="outline"
              icon={CalendarClock}
              label={t('rota.title')}
              onPress={() => navigation.navigate('EditRota', { id })}
              className="flex-1"
            />
          )}
        </View>
      )}
    </Card>
  );
}
