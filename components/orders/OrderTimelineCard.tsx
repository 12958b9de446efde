import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { RouteOutput } from '@/contract/routes';
import type { OrderEvent } from '@/contract/routes/orders';
import { listRemainingSteps } from '@/contract/rules/order-status';
import { formatDateTime } from '@/contract/rules/time';
import { cn } from '@/lib/cn';
import { OrderStatusPill } from './OrderPills';

interface TimelineStep {
  type: OrderEvent['type'];
  /** Undefined for a step that is still ahead. */
  at?: string;
}

function TimelineRow({ step: { type, at }, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const isFailure = type === 'cancelled' || type === 'payment_failed';
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={cn(
            'h-6 w-6 items-center justify-center rounded-full',
            at ? 'bg-primary' : 'border-2 border-input',
            isFailure && 'bg-destructive',
          )}
        >
          {at ? <Icon icon={isFailure ? X : Check} size={14} /> : null}
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-outline" />}
      </View>
      <View className={cn('flex-1', !isLast && 'pb-3')}>
        <Text variant={at ? 'strong' : 'body'} tone={at ? 'main' : 'muted'}>
          {t(`shop.events.${type}`)}
        </Text>
        {at ? <Text variant="small">{formatDateTime(at)}</Text> : null}
      </View>
    </View>
  );
}

export function OrderTimelineCard({ order }: { order: RouteOutput<'getOrder'> }): ReactElement {
  const { t } = useTranslation();
  const steps: TimelineStep[] = [...order.timeline, ...listRemainingSteps(order).map((type) => ({ type }))];
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="section">
          {t('shop.order.timeline')}
        </Text>
        <OrderStatusPill status={order.status} />
      </View>
      <View>
        {steps.map((step, index) => (
          <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}
