import { useState } from 'react';
import { createFieldError } from '@batchslate/functions/domain/errors';
import { pickFields } from '@batchslate/functions/domain/fieldChanges';
import { contentFormSchema } from '@batchslate/functions/domain/schemas/content';
import { useAction } from '../../hooks/useAction';
import { useRecordForm } from '../../hooks/useRecordForm';
import { pickUpload } from '../../services/files/pickFiles';
import { forgetFailedUpload, uploadContentFile } from '../../services/saves/contentUploads';

const NO_SOURCE = { fileKey: null, fileName: null, sizeBytes: 0, videoUrl: null, documentUrl: null };

/** Returns the source fields of `record` if it has a file of `type`. */
function getStoredFile(record, type) {
  return record?.fileKey && record.type === type ? pickFields(record, Object.keys(NO_SOURCE)) : {};
}

export function useContentForm({ record, topicId, order }) {
  const [file, setFile] = useState(null);

  /** An item with a new file is saved as a draft first. Its old file stays until the new one is stored. */
  async function saveThenUpload(fields, save, id) {
    const awaitsUpload = Boolean(fields.fileName) && !fields.fileKey;
    if (!awaitsUpload) {
      const result = await save();
      forgetFailedUpload(id);
      return result;
    }
    if (!file) throw createFieldError('fileName', 'Choose the file again');
    const result = await save({
      fields: { ...fields, ...getStoredFile(record, fields.type), published: false },
    });
    uploadContentFile({ id, topicId }, { file, shouldPublish: fields.published });
    return result;
  }

  const form = useRecordForm({
    saveName: 'saveContentItem',
    schema: contentFormSchema,
    noun: 'Item',
    record,
    defaults: {
      topicId,
      order,
      type: 'video',
      title: '',
      description: '',
      batchIds: [],
      published: true,
      ...NO_SOURCE,
    },
    fileField: 'fileKey',
    linkedFields: ['type', ...Object.keys(NO_SOURCE)],
    wrapSave: saveThenUpload,
  });
  const { setValue, setError, clearErrors, getValues } = form.methods;
  const action = useAction((message) => setError('fileName', { message }));

  function setSource(pickedFile, sourceFields) {
    setFile(pickedFile);
    clearErrors(Object.keys(NO_SOURCE));
    for (const [name, value] of Object.entries({ ...NO_SOURCE, ...sourceFields })) setValue(name, value);
  }

  async function pickFile() {
    const pickedFile = await pickUpload(getValues('type'));
    if (pickedFile) setSource(pickedFile, { fileName: pickedFile.name, sizeBytes: pickedFile.sizeBytes });
  }

  /** A typed link moves to the other type's field; the stored file belongs only to its own type. */
  function changeType(type) {
    if (type === getValues('type')) return;
    const link = getValues('videoUrl') ?? getValues('documentUrl');
    setValue('type', type);
    setSource(null, link ? { [`${type}Url`]: link } : getStoredFile(record, type));
  }

  return { form, changeType, pickFile: () => action.run(pickFile), removeFile: () => setSource(null) };
}
