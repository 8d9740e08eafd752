import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { GuideSectionOutline } from '@certame/contract';

import { useUserData } from '../../store/appContext';
import { useAccessLevel } from '../premium/useAccessLevel';
import { useAction } from '../useAction';

/** The current section of a guide, which is stored per topic. At most one section is expanded. */
export function useGuidePosition(topicId: string, sections: GuideSectionOutline[]) {
  const navigation = useNavigation();
  const { preferences } = useUserData();
  const accessLevel = useAccessLevel();
  const [selection, setSelection] = useState(() => ({
    order: preferences.state.getState().guidePositionByTopicId[topicId],
    isCollapsed: false,
  }));
  const currentSection = sections.find(({ order }) => order === selection.order) ?? sections[0];

  const isLocked = (section: GuideSectionOutline) => section.isPremium && accessLevel !== 'premium';
  const needsPurchase = (section: GuideSectionOutline) =>
    section.isPremium && accessLevel === 'free';
  const isExpanded = (section: GuideSectionOutline) =>
    section === currentSection && !selection.isCollapsed && !needsPurchase(section);

  const isOpen = currentSection && isExpanded(currentSection) && !isLocked(currentSection);
  const openOrder = isOpen ? currentSection.order : null;
  const { mutate: savePosition } = useAction((order: number) =>
    preferences.saveGuidePosition(topicId, order),
  );
  useEffect(() => {
    if (openOrder !== null) savePosition(openOrder);
  }, [openOrder, savePosition]);

  /** A section that needs a purchase is selected too, so that it expands after the purchase. */
  function toggleSection(section: GuideSectionOutline): void {
    setSelection({ order: section.order, isCollapsed: isExpanded(section) });
    if (needsPurchase(section)) navigation.navigate('Paywall');
  }

  return {
    currentSection,
    nextSection: currentSection && sections[sections.indexOf(currentSection) + 1],
    /** The `order` of the section whose content is on screen. */
    openOrder,
    isLocked,
    isExpanded,
    toggleSection,
  };
}
