<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Deskrover</title>
    <script>
      new BroadcastChannel('auth-callback').postMessage(location.href);
    </script>
  </head>
</html>
