package httpapi

type CommunityServices struct{}
