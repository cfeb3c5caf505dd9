package webpage

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
)

const maxCrestLength = 3

var (
	wordPattern     = regexp.MustCompile(`[^\s\p{Z}/&,.()'"+–-]+`)
	ageGroupPattern = regexp.MustCompile(`(?:^|\D)(\d{1,2})(?:\D|$)`)
)

// getTeamInitials returns a crest's text: "Harbor 17U" is H17, "Harbor Beach" is HB and "Eastlake" is EAS. The app's
// crests are tested against the same testdata/initials_cases.json.
func getTeamInitials(name string) string {
	words := wordPattern.FindAllString(name, -1)
	nameWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool { return strings.ContainsAny(word, "0123456789") })
	ageGroup := ageGroupPattern.FindStringSubmatch(name)
	switch {
	case len(words) == 0:
		return ""
	case len(nameWords) == 0:
		return getPrefix(words[0], maxCrestLength)
	case ageGroup != nil:
		return getPrefix(nameWords[0], 1) + ageGroup[1]
	case len(nameWords) == 1:
		return getPrefix(nameWords[0], maxCrestLength)
	}
	var initials strings.Builder
	for _, word := range nameWords {
		initials.WriteString(getPrefix(word, 1))
	}
	return getPrefix(initials.String(), maxCrestLength)
}

func getPrefix(text string, runeCount int) string {
	return strings.ToUpper(fmt.Sprintf("%.*s", runeCount, text))
}
