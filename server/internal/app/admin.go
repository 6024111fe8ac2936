package app

import "ttc/internal/platform/api"

func (a *App) addAdministration(*api.Router) {}
