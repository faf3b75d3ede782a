const dashboardLink = document.getElementById('dashboard-link');
dashboardLink.href = `http://127.0.0.1:${location.port}/sample/`;
