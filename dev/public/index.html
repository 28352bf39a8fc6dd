<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Due Dates</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <template id="frame-template">
      <div class="workbench">
        <main class="phone">
          <!-- Browsers can refuse an iframe that has the URL of its parent, hence the query. -->
          <iframe src="/?framed" title="Due Dates" allow="clipboard-write"></iframe>
        </main>
        <aside id="controls" aria-label="Preview controls"></aside>
      </div>
    </template>
  </body>
</html>
