/** The rescue file of a tablet that holds these uploads. */
export function rescueFile({ deviceId, download }, uploads, signatures = []) {
  const { serverId, event, judgeId, sheets, classes } = download;
  const rescued = uploads.map((upload) => {
    const { bridleNo, riderName, horseName } = sheets.find(({ id }) => id === upload.id);
    const ride = { className: classes[0].name, bridleNo, riderName, horseName };
    return { ride, uploads: [{ judgeId, ...upload }], otherVersions: [] };
  });
  return {
    kind: 'equestrian-rescue',
    version: 1,
    deviceId,
    createdAt: new Date().toISOString(),
    events: [{ serverId, eventId: event.id, eventName: event.name, judgeId, sheets: rescued, signatures }],
    unreadable: [],
  };
}

export function asForm(file) {
  const form = new FormData();
  form.set('file', new Blob([typeof file === 'string' ? file : JSON.stringify(file)]), 'rescue.json');
  return form;
}
