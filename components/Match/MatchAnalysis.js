import {useState} from 'react';

import {TopTabs} from '../Common/TopTabs';
import {ClipSequenceBar} from './ClipSequenceBar';
import {NoRalliesState} from './NoRalliesState';
import {TimelinePanel} from './TimelinePanel';
import {RALLIES_TAB_KEY, useMatchTabs} from './useMatchTabs';

/** The timeline and tabs of an analysed match. `viewer` comes from useMatchViewer. */
export function MatchAnalysis({match, rallies, viewer}) {
  const tabs = useMatchTabs(match);
  const [activeKey, setActiveKey] = useState(RALLIES_TAB_KEY);

  function selectTab(key) {
    setActiveKey(key);
    viewer.setIsDocked(key !== RALLIES_TAB_KEY);
  }

  function renderTab(key) {
    const {Component} = tabs.find(tab => tab.key === key);
    return (
      <Component
        match={match}
        rallies={rallies}
        playback={viewer.playback}
        onPlayFrom={viewer.showPosition}
        onPlayClips={viewer.showClips}
      />
    );
  }

  if (rallies.length === 0) {
    return <NoRalliesState match={match} />;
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
