import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { Empty, QueryView } from '../../components/States.js';
import { useNeighbours } from './api.js';
import { LastUpdated } from './LastUpdated.js';

export function NeighboursSheet({ filters, renderRow, onClose }) {
  const { t } = useTranslation('rankings');
  const neighbours = useNeighbours(filters);
  return (
    <Sheet title={t('neighbours')} onClose={onClose}>
      <QueryView query={neighbours}>
        {({ rows }) => (
          <Stack gap="xs">
            <LastUpdated query={neighbours} />
            {rows.length > 0 ? rows.map(renderRow) : <Empty title={t('noNeighbours')} />}
          </Stack>
        )}
      </QueryView>
    </Sheet>
  );
}
