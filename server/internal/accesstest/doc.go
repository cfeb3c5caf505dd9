// Package accesstest checks every table and every API operation against every kind of user.
//
// Both checks read their subjects from the schema and from openapi.yaml, so they fail until a new
// table or resource is described here. Each resource has one file, like teams_test.go, that calls
// registerFixture and registerRule.
package accesstest
