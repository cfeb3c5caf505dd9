import {useCallback, useState} from 'react';

import {TopTabs} from '../Common/TopTabs';
import {useReviewStatus} from '../Review/useReviewStatus';
import {ClipSequenceBar} from './ClipSequenceBar';
import {listMatchTabs, RALLIES_TAB_KEY, REVIEW_TAB_KEY} from './matchTabs';
import {NoRalliesState} from './NoRalliesState';
import {TimelinePanel} from './TimelinePanel';

/** The timeline and tabs of an analysed match. `viewer` comes from useMatchViewer. */
export function MatchAnalysis({match, rallies, viewer}) {
  const reviewStatus = useReviewStatus(match);
  const tabs = listMatchTabs(reviewStatus);
  const [activeKey, setActiveKey] = useState(RALLIES_TAB_KEY);

  const {setIsDocked} = viewer;
  const selectTab = useCallback(
    key => {
      setActiveKey(key);
      setIsDocked(key !== RALLIES_TAB_KEY);
    },
    [setIsDocked],
  );
  const openReview = useCallback(() => selectTab(REVIEW_TAB_KEY), [selectTab]);

  function renderTab(key) {
    const {Component} = tabs.find(tab => tab.key === key);
    return (
      <Component
        match={match}
        rallies={rallies}
        playback={viewer.playback}
        onPlayFrom={viewer.showPosition}
        isActive={key === activeKey}
        reviewCount={reviewStatus.openCount}
        onPlayClips={viewer.showClips}
        onOpenReview={openReview}
      />
    );
  }

  if (rallies.length === 0) {
    return <NoRalliesState match={match} reviewStatus={reviewStatus} />;
  }
  const playerPanel = viewer.sequence ? (
    <ClipSequenceBar
      sequence={viewer.sequence}
      onSelect={viewer.selectClip}
      onClose={viewer.closeClips}
    />
  ) : (
    <TimelinePanel rallies={rallies} viewer={viewer} />
  );
  return (
    <>
      {!viewer.isDocked && playerPanel}
      <TopTabs tabs={tabs} activeKey={activeKey} onChange={selectTab} renderTab={renderTab} />
    </>
  );
}
