import { sortTargetAreasFirst, type AreaCode } from '@droplight/core/rules/areas';
import { countDeck } from '@droplight/core/rules/decks';
import { useState, type ReactElement } from 'react';
import { PageHeading, SectionHeading } from '../../../components/molecules';
import { TabLayout } from '../../../components/templates';
import { useAreas } from '../../../hooks/useAreas';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useGetProfileQuery } from '../../../store/api/accountApi';
import { TabHeader } from '../../shared/TabHeader';
import { DeckFallback } from '../shared/DeckFallback';
import { filterCards, useDeck } from '../shared/useDeck';
import { AreaFilter } from './components/AreaFilter';
import { DeckOverview } from './components/DeckOverview';
import { DeckRow } from './components/DeckRow';

export function DeckPickerScreen(): ReactElement {
  const navigation = useStackNavigation();
  const refreshData = useRefresh();
  const allAreas = useAreas();
  const { data: profile } = useGetProfileQuery();
  const [selectedCode, setSelectedCode] = useState<AreaCode>();
  const { status, cards, now } = useDeck({ areaCode: selectedCode });

  const areas = sortTargetAreasFirst(profile?.targetAreas ?? []).flatMap((areaCode) =>
    allAreas.filter(({ code }) => code === areaCode),
  );
  const selectedArea = areas.find(({ code }) => code === selectedCode);
  const subdecks = selectedArea
    ? selectedArea.focusAreas.map(({ id, areaCode, name }) => ({
        title: name,
        filter: { areaCode, focusAreaId: id },
      }))
    : areas.map(({ code, name }) => ({ title: `${code} ${name}`, filter: { areaCode: code } }));

  return (
    <TabLayout header={<TabHeader />} onRefresh={refreshData}>
      <PageHeading title="Flashcards" subtitle="One idea a card, then one question on it." />
      <AreaFilter areas={areas} selectedCode={selectedCode} onSelect={setSelectedCode} />
      {status === 'ready' && cards.length > 0 ? (
        <>
          <DeckOverview
            area={selectedArea}
            counts={countDeck(cards, now)}
            onStart={() => navigation.navigate('FlashcardDeck', { areaCode: selectedCode })}
          />
          <SectionHeading title={selectedArea ? 'By focus area' : 'By area'} />
          {subdecks.map(({ title, filter }) => (
            <DeckRow
              key={title}
              title={title}
              icon={selectedArea ? 'cards' : filter.areaCode}
              areaCode={filter.areaCode}
              counts={countDeck(filterCards(cards, filter), now)}
              onPress={() => navigation.navigate('FlashcardDeck', filter)}
            />
          ))}
        </>
      ) : (
        <DeckFallback status={status} />
      )}
    </TabLayout>
  );
}
