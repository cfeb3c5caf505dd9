export const formatHighlightsTitle = ({opponent}) => `Best vs ${opponent}`;
