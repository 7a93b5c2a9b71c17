// Package api holds the HTTP contract and the types and server interface generated from it.
package api

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml
