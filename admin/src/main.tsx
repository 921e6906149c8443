import { createRoot } from 'react-dom/client'
import { CssBaseline, ThemeProvider } from '@mui/material'
import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { BrowserRouter } from 'react-router'
import { failedWith } from '@slr/client/core'
import { userApi } from '@slr/contract'
import { App } from './App'
import { consoleTheme } from './theme'

const account = ['read', userApi.me.path]

const client: QueryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: 0, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  queryCache: new QueryCache({
    // A refusal may mean that the role was removed, which clears the screen.
    onError: (error, { queryKey }) => {
      if (failedWith(error, 'forbidden') && queryKey[1] !== userApi.me.path) {
        void client.invalidateQueries({ queryKey: account })
      }
    },
  }),
})

createRoot(document.getElementById('root')!).render(
  <ThemeProvider theme={consoleTheme}>
    <CssBaseline />
    <QueryClientProvider client={client}>
      <BrowserRouter basename={import.meta.env.BASE_URL}>
        <App />
      </BrowserRouter>
    </QueryClientProvider>
  </ThemeProvider>,
)
