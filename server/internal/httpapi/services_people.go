package httpapi

type PeopleServices struct{}
