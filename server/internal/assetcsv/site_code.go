package assetcsv

import (
	"cmp"
	"fmt"
	"strings"

	"deskrover/server/internal/model"
)

// With a hyphen and a five-digit number, a code stays within its limit of 10.
const siteCodePrefixLength = 4

// assignSiteCodes gives each new site an unused code such as "WARE-1", because files have only names.
func assignSiteCodes(newSites []*model.Site, storedSites *nameIndex) {
	lastNumbers := map[string]int{}
	for _, site := range newSites {
		letters := []rune(strings.ToUpper(toKeyword(site.Name)))
		prefix := cmp.Or(string(letters[:min(len(letters), siteCodePrefixLength)]), "SITE")
		for site.Code == "" || storedSites.hasCode(site.Code) {
			lastNumbers[prefix]++
			site.Code = fmt.Sprintf("%s-%d", prefix, lastNumbers[prefix])
		}
	}
}
